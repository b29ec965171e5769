import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useStores } from '../../../hooks/useStores';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export const UnitsCard = observer(function UnitsCard() {
  const { preferences } = useStores();
  const { formatter } = preferences;
  const examples = [
    formatter.formatDistance(12_400),
    formatter.formatLength(850),
    formatter.formatTemperature(18),
    formatter.formatSpeed(5, 0),
  ];
  return (
    <Card>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        selectedValue={preferences.settings.units}
        onChange={(units) => void preferences.updateSettings({ units })}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {examples.map(({ text }) => text).join('  ·  ')}
      </AppText>
    </Card>
  );
});
