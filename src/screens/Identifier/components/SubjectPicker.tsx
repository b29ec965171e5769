import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SUBJECTS } from '../../../domain/identifier/Identification';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { SUBJECT_DETAILS } from '../subjectDetails';

export const SubjectPicker = observer(function SubjectPicker() {
  const { identifier } = useStores();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="What is it?" style={styles.group}>
      {SUBJECTS.map((subject) => {
        const { label, icon } = SUBJECT_DETAILS[subject];
        const isSelected = subject === identifier.subject;
        const color = isSelected ? 'surface' : 'text';
        return (
          <Touchable
            key={subject}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => void identifier.chooseSubject(subject)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: isLargeText ? SPACING.md : 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card - 3,
  },
  selectedOption: { backgroundColor: colors.successText },
}));
