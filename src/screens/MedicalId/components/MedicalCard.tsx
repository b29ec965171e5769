import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon, type IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import {
  computeAgeYears,
  formatDateOfBirth,
  type MedicalDetails,
} from '../../../domain/medicalId/medicalId';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

const EMBLEM_SIZE = 40;

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function DetailRow({ icon, label, value }: DetailRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && (
        <IconBadge icon={icon} tone={value === '' ? 'neutral' : 'danger'} />
      )}
      <View style={styles.text}>
        <SectionLabel>{label}</SectionLabel>
        {value === '' ? (
          <AppText color="textMuted">Not given</AppText>
        ) : (
          <AppText variant="step">{value}</AppText>
        )}
      </View>
    </View>
  );
}

/** The rescuer's view. An empty field reads "Not given", because it does not mean "none". */
export function MedicalCard({ details }: { details: MedicalDetails }) {
  const styles = useStyles();
  const { clock } = useStores().services;
  const isCompact = useIsCompactLayout();
  const { name, dateOfBirth } = details;
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        {!isCompact && (
          <Icon name="asterisk" size={EMBLEM_SIZE} color="onDanger" />
        )}
        <View style={styles.text}>
          <AppText variant="title" color="onDanger">
            {name === '' ? 'Name not given' : name}
          </AppText>
          {dateOfBirth !== '' && (
            <AppText color="onDanger">
              Age {computeAgeYears(dateOfBirth, clock.getNowMs())} · born{' '}
              {formatDateOfBirth(dateOfBirth)}
            </AppText>
          )}
        </View>
      </View>
      <DetailRow
        icon="alert-outline"
        label="Allergies"
        value={details.allergies}
      />
      <Divider />
      <DetailRow
        icon="heart-pulse"
        label="Conditions"
        value={details.conditions}
      />
      <Divider />
      <DetailRow icon="pill" label="Medications" value={details.medications} />
      <Divider />
      <DetailRow
        icon="water-outline"
        label="Blood type"
        value={details.bloodType}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  header: { alignItems: 'center', backgroundColor: colors.danger },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
}));
