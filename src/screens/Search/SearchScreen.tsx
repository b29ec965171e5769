import { memo, useDeferredValue, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { searchCatalog } from '../../data/search/searchCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SearchResultRow } from './components/SearchResultRow';

const MAX_RESULT_COUNT = 10;
const EXAMPLE_QUERIES = [
  'Not breathing',
  'Twisted ankle',
  'I am lost',
  'Tie a tarp',
  'Sunset',
];

const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}) {
  const navigation = useAppNavigation();
  const entries = searchCatalog(query).slice(0, MAX_RESULT_COUNT);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="Nothing found"
        message="Try a simpler word, such as “burn” or “map”."
        action={{
          label: 'Browse First Aid',
          onPress: () => navigation.navigate('FirstAid'),
        }}
      />
    );
  }
  return (
    <ListCard>
      {entries.map((entry) => (
        <SearchResultRow key={entry.title} entry={entry} />
      ))}
    </ListCard>
  );
});

export function SearchScreen() {
  const [query, setQuery] = useState('');
  // Drawing the results' pictures must not delay typing.
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title="Search">
      <SearchField
        label="Search tools and guides"
        placeholder="Tools and guides"
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {deferredQuery.trim() === '' ? (
        <>
          <SectionLabel>Use your own words</SectionLabel>
          <ListCard>
            {EXAMPLE_QUERIES.map((example) => (
              <ListRow
                key={example}
                title={example}
                leading={<Icon name="magnify" color="textMuted" />}
                trailing={null}
                onPress={() => setQuery(example)}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
