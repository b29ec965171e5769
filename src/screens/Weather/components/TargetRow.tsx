import { observer } from 'mobx-react-lite';
import { Icon, type IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useStores } from '../../../hooks/useStores';
import type { ForecastTarget } from '../../../stores/ForecastStore';
import { formatUpdateStamp, getTargetName } from './forecastTexts';

export interface TargetOption {
  target: ForecastTarget;
  icon: IconName;
}

export const TargetRow = observer(function TargetRow({
  target,
  icon,
  onClose,
}: TargetOption & { onClose(): void }) {
  const { device, forecast, time } = useStores();
  const cache = forecast.findCache(target);
  const title = getTargetName(target);
  if (cache === null && !device.isOnline) {
    return (
      <ListRow
        title={title}
        detail="Connect to download"
        leading={<IconBadge icon={icon} tone="neutral" />}
      />
    );
  }
  const savedIcon = cache === forecast.cache ? 'check' : 'chevron-right';
  return (
    <ListRow
      title={title}
      detail={
        cache
          ? formatUpdateStamp(cache.fetchedAt, time.coarseNowMs)
          : 'Not downloaded'
      }
      leading={<IconBadge icon={icon} />}
      trailing={<Icon name={cache ? savedIcon : 'download-outline'} />}
      onPress={() => {
        void forecast.selectTarget(target);
        onClose();
      }}
    />
  );
});
