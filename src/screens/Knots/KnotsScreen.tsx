import { StyleSheet, View } from 'react-native';
import { KNOT_HELP_TOPICS } from '../../components/knots/knotHelpTopics';
import { KnotRow } from '../../components/knots/KnotRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { KNOT_CATEGORIES } from '../../data/knots/Knot';
import { KNOTS } from '../../data/knots/knots';
import { SPACING } from '../../theme/metrics';

export function KnotsScreen() {
  return (
    <Screen title="Knots" helpTopics={KNOT_HELP_TOPICS} isScrollable={false}>
      <ScreenList
        data={KNOT_CATEGORIES}
        keyExtractor={(category) => category}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        renderItem={({ item: category }) => (
          <View style={styles.section}>
            <SectionLabel>{category}</SectionLabel>
            <ListCard>
              {KNOTS.filter((knot) => knot.category === category).map(
                (knot) => (
                  <KnotRow key={knot.id} knot={knot} />
                ),
              )}
            </ListCard>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
