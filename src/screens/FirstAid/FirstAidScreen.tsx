import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IllustratedCard } from '../../components/firstAid/IllustratedCard';
import { TrainingDisclaimer } from '../../components/firstAid/TrainingDisclaimer';
import { TreatmentTimeList } from '../../components/firstAid/TreatmentTimeList';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import type { FirstAidGuideId } from '../../data/firstAid/FirstAidGuideId';
import {
  FIRST_AID_GUIDES,
  GUIDE_CATEGORIES,
} from '../../data/firstAid/firstAidGuides';
import { searchFirstAid } from '../../data/search/searchCatalog';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

const ALL_GUIDE_IDS = GUIDE_CATEGORIES.flatMap(({ guideIds }) => guideIds);

/** One screenful. Each thumbnail mounts dozens of native views. */
const INITIAL_ROW_COUNT = 6;

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'magnify',
    title: 'Find a guide',
    text: 'Search in your own words, such as “not breathing”. If you are unsure, open Check a casualty.',
  },
  {
    icon: 'gesture-swipe-horizontal',
    title: 'Follow the steps',
    text: 'Swipe or press Next. The list button at the top shows the whole guide and its sources.',
  },
  {
    icon: 'clock-check-outline',
    title: 'Record the time',
    text: 'Tourniquet and adrenaline steps save the time for rescuers. It stays at the top of this list until you delete it.',
  },
  {
    icon: 'school-outline',
    title: 'Not a substitute for training',
    text: 'No clinician has reviewed these guides. Take a first aid course, and always follow a dispatcher or a medic.',
  },
];

export function FirstAidScreen({ navigation }: ScreenProps<'FirstAid'>) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const guideIds = useMemo(
    () => (isSearching ? searchFirstAid(query) : ALL_GUIDE_IDS),
    [isSearching, query],
  );

  function renderGuide({ item: guideId }: { item: FirstAidGuideId }) {
    const { title, summary, thumbnail } = FIRST_AID_GUIDES[guideId];
    const startedCategory = GUIDE_CATEGORIES.find(
      (category) => category.guideIds[0] === guideId,
    );
    return (
      <View style={styles.section}>
        {!isSearching && startedCategory && (
          <SectionLabel>{startedCategory.title}</SectionLabel>
        )}
        <IllustratedCard
          title={title}
          detail={summary}
          thumbnail={thumbnail}
          onPress={() => navigation.navigate('FirstAidGuide', { guideId })}
        />
      </View>
    );
  }

  return (
    <Screen title="First Aid" helpTopics={HELP_TOPICS} isScrollable={false}>
      <ScreenList
        data={guideIds}
        keyExtractor={(guideId) => guideId}
        renderItem={renderGuide}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.section}>
            <SearchField
              label="Search first aid"
              placeholder="What is wrong?"
              value={query}
              onChangeText={setQuery}
            />
            {!isSearching && (
              <>
                <Button
                  label="CPR metronome"
                  icon="heart-pulse"
                  variant="danger"
                  onPress={() => navigation.navigate('CprMetronome')}
                />
                <TreatmentTimeList />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No guide matches"
            message="Try another word, or start with the basic checks."
            action={{
              label: 'Check a casualty',
              onPress: () =>
                navigation.navigate('FirstAidGuide', {
                  guideId: 'primaryAssessment',
                }),
            }}
          />
        }
        ListFooterComponent={TrainingDisclaimer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
