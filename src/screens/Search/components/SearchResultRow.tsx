import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import type { CatalogEntry } from '../../../data/search/searchCatalog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openRoute } from '../../../navigation/openRoute';

export function SearchResultRow({ entry }: { entry: CatalogEntry }) {
  const navigation = useAppNavigation();
  const text = { title: entry.title, detail: entry.summary };

  switch (entry.kind) {
    case 'tool':
      return (
        <ListRow
          {...text}
          leading={<IconBadge icon={entry.icon} />}
          onPress={() => openRoute(navigation, entry.route)}
        />
      );
    case 'firstAid':
      return (
        <ListRow
          {...text}
          leading={<IconBadge icon="medical-bag" tone="danger" />}
          onPress={() =>
            navigation.navigate('FirstAidGuide', { guideId: entry.guideId })
          }
        />
      );
    case 'knot':
      return (
        <ListRow
          {...text}
          leading={<IconBadge icon="lasso" tone="warning" />}
          onPress={() =>
            navigation.navigate('KnotGuide', { knotId: entry.knotId })
          }
        />
      );
  }
}
