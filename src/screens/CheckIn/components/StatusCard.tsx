import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon, type IconName } from '../../../components/Icon';
import { getOverdueAtMs, type CheckIn } from '../../../domain/checkIn/checkIn';
import { formatDeadline } from '../../../domain/checkIn/checkInText';
import { formatFixAge } from '../../../domain/coordinates/positionText';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import { NoteSection } from './NoteSection';

interface StatusRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function StatusRow({ icon, label, value }: StatusRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color="textMuted" />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

export const StatusCard = observer(function StatusCard({
  record,
}: {
  record: CheckIn;
}) {
  const { checkIn, preferences, time } = useStores();
  const fix = checkIn.lastKnownFix;
  return (
    <Card>
      <StatusRow
        icon="alarm"
        label="Alarm sounds"
        value={formatDeadline(
          getOverdueAtMs(record),
          time.nowMs,
          preferences.formatter,
        )}
      />
      <StatusRow
        icon="map-marker-check-outline"
        label="Last position saved"
        value={fix === null ? 'None yet' : formatFixAge(fix, time.nowMs)}
      />
      {record.note !== '' && (
        <>
          <Divider />
          <NoteSection note={record.note} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
