import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/firstAid/Illustration';
import { Gradient } from '../../../components/Gradient';
import { Icon, type IconName } from '../../../components/Icon';
import { KnotRow } from '../../../components/knots/KnotRow';
import { ListRow } from '../../../components/ListRow';
import { FIRST_AID_GUIDES } from '../../../data/firstAid/firstAidGuides';
import type { CatalogEntry } from '../../../data/search/searchCatalog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openRoute } from '../../../navigation/openRoute';
import { ICON_SIZE, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

function ToolThumbnail({ icon }: { icon: IconName }) {
  return (
    <View style={styles.thumbnail}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.small}
      />
      <Icon name={icon} size={ICON_SIZE.large} />
    </View>
  );
}

export function SearchResultRow({ entry }: { entry: CatalogEntry }) {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();

  switch (entry.kind) {
    case 'tool':
      return (
        <ListRow
          title={entry.title}
          detail={entry.summary}
          leading={!isLargeText && <ToolThumbnail icon={entry.icon} />}
          onPress={() => openRoute(navigation, entry.route)}
        />
      );
    case 'firstAid': {
      const { guideId } = entry;
      const { thumbnail } = FIRST_AID_GUIDES[guideId];
      return (
        <ListRow
          title={entry.title}
          detail={entry.summary}
          leading={!isLargeText && <Illustration id={thumbnail} isThumbnail />}
          onPress={() => navigation.navigate('FirstAidGuide', { guideId })}
        />
      );
    }
    case 'knot':
      return <KnotRow knot={entry.knot} />;
  }
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '30%',
    maxWidth: 96,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
