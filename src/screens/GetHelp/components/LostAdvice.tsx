import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { TopicList, type Topic } from '../../../components/TopicList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

const STEPS: Topic[] = [
  {
    icon: 'hand-back-right-outline',
    title: '1. Stop',
    text: 'Sit down, have some water, and put on a layer before you get cold.',
  },
  {
    icon: 'map-search-outline',
    title: '2. Go back only if you are sure',
    text: 'You need a known way and enough light. Take no shortcuts.',
  },
  {
    icon: 'tent',
    title: '3. Otherwise, stay where you are',
    text: 'Get out of the wind and off the ground before dark.',
  },
  {
    icon: 'whistle-outline',
    title: '4. Be easy to find',
    text: 'Lay out something bright. Whistle or flash in threes, or in sixes in the UK and the Alps.',
  },
  {
    icon: 'battery-heart-variant',
    title: '5. Save the battery',
    text: 'Keep the phone warm. Use airplane mode between tries to call, but not once rescuers may call back.',
  },
];

export const LostAdvice = observer(function LostAdvice() {
  const { trip } = useStores().recording;
  const navigation = useAppNavigation();
  return (
    <>
      {trip !== null && trip.pointCount > 0 && (
        <Button
          label="Show the way I came"
          icon="arrow-u-left-top"
          onPress={() => navigation.navigate('Retrace', { tripId: trip.id })}
        />
      )}
      <TopicList topics={STEPS} />
      <Button
        label="Find north"
        icon="compass-outline"
        variant="secondary"
        onPress={() => navigation.navigate('SkyFinder')}
      />
    </>
  );
});
