import { observer } from 'mobx-react-lite';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RetraceButton } from '../../../components/trips/RetraceButton';
import { useStores } from '../../../hooks/useStores';

const STEPS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'hand-back-right-outline',
    title: 'Stop',
    detail:
      'Sit down, have some water, and put on a layer before you get cold.',
  },
  {
    icon: 'map-search-outline',
    title: 'Go back only if you are sure',
    detail: 'You need a known way and enough light. Take no shortcuts.',
  },
  {
    icon: 'tent',
    title: 'Otherwise, stay where you are',
    detail: 'Get out of the wind and off the ground before dark.',
  },
  {
    icon: 'whistle-outline',
    title: 'Be easy to find',
    detail:
      'Lay out something bright. Whistle or flash in threes, or in sixes in the UK and the Alps.',
  },
  {
    icon: 'battery-heart-variant',
    title: 'Save the battery',
    detail:
      'Keep the phone warm. Use airplane mode between tries to call, but not once rescuers may call back.',
  },
];

export const LostSteps = observer(function LostSteps() {
  const { recording } = useStores();
  return (
    <>
      <ListCard>
        {STEPS.map(({ icon, title, detail }, index) => (
          <ListRow
            key={title}
            title={`${index + 1}. ${title}`}
            detail={detail}
            leading={<IconBadge icon={icon} />}
          />
        ))}
      </ListCard>
      {recording.trip !== null && <RetraceButton trip={recording.trip} />}
    </>
  );
});
