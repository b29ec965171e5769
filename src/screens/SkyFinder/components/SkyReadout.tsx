import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { formatBearing } from '../../../domain/geodesy/angles';
import {
  describeAim,
  describeNorthOffset,
  describeReference,
} from '../../../domain/sky/skyInstructions';
import type { SkyTarget } from '../../../domain/sky/skyTargets';
import { useStores } from '../../../hooks/useStores';

export const SkyReadout = observer(function SkyReadout({
  target,
}: {
  target: SkyTarget;
}) {
  const { cameraDirection } = useStores().heading;
  return (
    <Card>
      {cameraDirection === null ? (
        <AppText variant="figure">{`${target.name} at ${formatBearing(target.azimuthDeg)} true`}</AppText>
      ) : (
        <View>
          <AppText variant="figure">
            {describeNorthOffset(cameraDirection)}
          </AppText>
          <AppText variant="bodyStrong" color="accentText">
            {describeAim(cameraDirection, target)}
          </AppText>
        </View>
      )}
      <Divider />
      <AppText variant="caption" color="textMuted">
        {describeReference(target)}
      </AppText>
    </Card>
  );
});
