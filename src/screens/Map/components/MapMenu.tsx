import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import {
  HelpSheet,
  type HelpTopic,
} from '../../../components/layout/HelpButton';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { AddWaypointSheet } from '../../../components/waypoints/AddWaypointSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'download-outline',
    title: 'Download before you go',
    text: 'Only downloaded areas work with no signal. A dashed outline marks each one. Contour heights are in metres.',
  },
  {
    icon: 'gesture-tap-hold',
    title: 'Mark a place',
    text: 'Press and hold the map to add a waypoint, or tap the coordinate at the top to add one at the centre.',
  },
  {
    icon: 'crosshairs-gps',
    title: 'Find yourself',
    text: 'The dot is you, its circle is the GPS error, and its beam is where the phone points. A hollow dot is an old position.',
  },
  {
    icon: 'map-marker-path',
    title: 'Read the lines',
    text: 'A thick solid line is the trip you are recording, and thin ones are your trips of the last 7 days. A thick dashed line is a route.',
  },
  {
    icon: 'navigation',
    title: 'Keep your bearings',
    text: 'The N arrow points to true north. Tap it to turn the map as you turn, and again for north up.',
  },
];

export function MapMenu({ isFloating }: { isFloating?: boolean }) {
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isAddVisible, setIsAddVisible] = useState(false);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <>
      <IconButton
        isFloating={isFloating}
        icon="format-list-bulleted"
        label="Map menu"
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title="Topo Maps"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            title: 'Offline maps',
            detail: 'Areas saved on this phone',
            icon: 'map-outline',
            onPress: () => navigation.navigate('Regions'),
          },
          {
            title: 'Waypoints',
            detail: 'Your places, nearest first',
            icon: 'map-marker-multiple-outline',
            onPress: () => navigation.navigate('Waypoints'),
          },
          {
            title: 'Add waypoint',
            detail: 'At your position or from coordinates',
            icon: 'map-marker-plus-outline',
            onPress: () => setIsAddVisible(true),
          },
          {
            title: 'Routes',
            detail: 'Planned routes to follow',
            icon: 'map-marker-path',
            onPress: () => navigation.navigate('Routes'),
          },
          {
            title: 'Import GPX',
            detail: 'Routes and waypoints from a file',
            icon: 'file-import-outline',
            onPress: () => navigation.navigate('GpxImport'),
          },
          {
            title: 'About Topo Maps',
            icon: 'help-circle-outline',
            onPress: () => setIsHelpVisible(true),
          },
        ]}
      />
      <AddWaypointSheet
        isVisible={isAddVisible}
        onClose={() => setIsAddVisible(false)}
      />
      <HelpSheet
        toolName="Topo Maps"
        topics={HELP_TOPICS}
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      />
    </>
  );
}
