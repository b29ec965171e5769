import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { Image, Images } from '@rnmapbox/maps';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { MAP_ICON_SIZE_PX } from '../../services/MapViewProps';

interface MapboxIconsProps {
  iconNames: readonly IconName[];
  color: string;
}

/** Registers each icon as a style image. Mapbox captures a view once, at layout. */
export const MapboxIcons = memo(function MapboxIcons({
  iconNames,
  color,
}: MapboxIconsProps) {
  return (
    <Images key={color}>
      {iconNames.map((name) => (
        <Image key={name} name={name}>
          <View collapsable={false} style={styles.icon}>
            <MaterialDesignIcons
              name={name}
              size={MAP_ICON_SIZE_PX}
              color={color}
            />
          </View>
        </Image>
      ))}
    </Images>
  );
});

const styles = StyleSheet.create({
  icon: { width: MAP_ICON_SIZE_PX, height: MAP_ICON_SIZE_PX },
});
