import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import type { HelpTopic } from '../../../components/layout/HelpButton';
import { Screen } from '../../../components/layout/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openRoute } from '../../../navigation/openRoute';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'camera-outline',
    title: 'Take a clear photo',
    text: 'Say what it is, then put one subject in the middle, in good light. Keep your distance from animals.',
  },
  {
    icon: 'food-off-outline',
    title: 'It can be wrong',
    text: 'It misses some dangerous species and confuses others. Never eat or touch anything because of a result.',
  },
  {
    icon: 'medical-bag',
    title: 'Bitten, stung or poisoned?',
    text: 'Get help and start first aid first. Do not wait for a name or for symptoms.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'No signal needed',
    text: 'Photos are checked on this phone. A photo is kept only if you save it as a sighting.',
  },
];

export function IdentifierFrame(props: {
  actions?: ReactNode;
  children: ReactNode;
}) {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Identifier"
      helpTopics={HELP_TOPICS}
      headerButtons={
        <IconButton
          icon="bookmark-multiple-outline"
          label="Sightings"
          onPress={() => openRoute(navigation, 'Sightings')}
        />
      }
      {...props}
    />
  );
}
