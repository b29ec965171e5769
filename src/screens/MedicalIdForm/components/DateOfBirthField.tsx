import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import { formatDateOfBirth } from '../../../domain/medicalId/medicalId';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

const DEFAULT_PICKER_DATE = '1990-01-01';

interface DateOfBirthFieldProps {
  dateOfBirth: string;
  errorMessage?: string;
  onChange(dateOfBirth: string): void;
}

export function DateOfBirthField({
  dateOfBirth,
  errorMessage,
  onChange,
}: DateOfBirthFieldProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { DateTimePicker } = useStores().services;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasDate = dateOfBirth !== '';
  const text = hasDate ? formatDateOfBirth(dateOfBirth) : 'Choose a date';

  return (
    <View style={styles.field}>
      <SectionLabel>Date of birth</SectionLabel>
      <View style={styles.box}>
        <Touchable
          aria-label={`Date of birth, ${text}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.value}
        >
          <Icon name="calendar-outline" color="textMuted" />
          <AppText color={hasDate ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {hasDate && (
          <IconButton
            icon="close"
            label="Clear date of birth"
            color="textMuted"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {errorMessage !== undefined && (
        <AppText variant="caption" color="dangerText" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        initialTimeMs={dayjs(hasDate ? dateOfBirth : DEFAULT_PICKER_DATE)
          .hour(12)
          .valueOf()}
        uses24HourClock
        isDark={isDark}
        onConfirm={(timeMs) => {
          setIsPickerVisible(false);
          onChange(dayjs(timeMs).format('YYYY-MM-DD'));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flex: 1 },
}));
