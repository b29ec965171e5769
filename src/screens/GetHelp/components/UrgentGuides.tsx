import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { FirstAidGuideId } from '../../../data/firstAid/FirstAidGuideId';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';

const URGENT_GUIDES: {
  guideId: FirstAidGuideId;
  label: string;
  icon: IconName;
}[] = [
  { guideId: 'adultCpr', label: 'Not breathing', icon: 'heart-pulse' },
  { guideId: 'severeBleeding', label: 'Bleeding', icon: 'water-alert-outline' },
  { guideId: 'choking', label: 'Choking', icon: 'lungs' },
  { guideId: 'anaphylaxis', label: 'Severe allergy', icon: 'needle' },
  { guideId: 'hypothermia', label: 'Too cold', icon: 'snowflake' },
  { guideId: 'heatIllness', label: 'Too hot', icon: 'sun-thermometer-outline' },
];

interface ShortcutProps {
  label: string;
  icon: IconName;
  isUrgent?: boolean;
  onPress(): void;
}

function Shortcut({ label, icon, isUrgent, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.shortcut, isUrgent && styles.urgentShortcut]}
    >
      <Icon name={icon} color={isUrgent ? 'dangerText' : 'text'} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function UrgentGuides() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      {URGENT_GUIDES.map(({ guideId, label, icon }) => (
        <Shortcut
          key={guideId}
          label={label}
          icon={icon}
          isUrgent
          onPress={() => navigation.navigate('FirstAidGuide', { guideId })}
        />
      ))}
      <Shortcut
        label="All first aid"
        icon="medical-bag"
        onPress={() => navigation.navigate('FirstAid')}
      />
      <Shortcut
        label="Medical ID"
        icon="card-account-details-outline"
        onPress={() => navigation.navigate('MedicalId')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: {
    flexBasis: isLargeText ? '100%' : '40%',
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  urgentShortcut: { backgroundColor: colors.dangerSurface },
  label: { flex: 1 },
}));
