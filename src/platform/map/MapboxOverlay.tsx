import {
  CircleLayer,
  FillLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { findNearestFeatureId } from '../../domain/map/overlays/findNearestFeatureId';
import type {
  MapLayer,
  MapOverlay,
} from '../../domain/map/overlays/MapOverlay';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

/** The library measures a hitbox in points on iOS and in physical pixels on Android. */
const HITBOX_SIZE =
  MIN_TOUCH_SIZE * (Platform.OS === 'android' ? PixelRatio.get() : 1);

/** A font stack of the Outdoors style, so that its style pack contains the glyphs. */
const LABEL_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

function renderLayer(layer: MapLayer) {
  const { id, filter, minZoom } = layer;
  const props = { id, filter, minZoomLevel: minZoom };
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={id} {...props} style={layer.style} />;
    case 'line':
      return <LineLayer key={id} {...props} style={layer.style} />;
    case 'circle':
      return <CircleLayer key={id} {...props} style={layer.style} />;
    case 'icon':
      return <SymbolLayer key={id} {...props} style={layer.style} />;
    case 'text':
      return (
        <SymbolLayer
          key={id}
          {...props}
          style={{ ...layer.style, textFont: LABEL_FONTS }}
        />
      );
  }
}

interface MapboxOverlayProps {
  overlay: MapOverlay;
  onFeaturePress(featureId: string): void;
}

/** Memoized, because `ShapeSource` serializes its whole shape on every render. */
export const MapboxOverlay = memo(function MapboxOverlay({
  overlay,
  onFeaturePress,
}: MapboxOverlayProps) {
  const handlePress: ShapeSource['props']['onPress'] = (event) => {
    const { latitude: lat, longitude: lon } = event.coordinates;
    const featureId = findNearestFeatureId(event.features, { lat, lon });
    if (featureId !== null) {
      onFeaturePress(featureId);
    }
  };

  return (
    <ShapeSource
      id={overlay.id}
      shape={overlay.data}
      hitbox={{ width: HITBOX_SIZE, height: HITBOX_SIZE }}
      onPress={overlay.isPressable ? handlePress : undefined}
    >
      {overlay.layers.map(renderLayer)}
    </ShapeSource>
  );
});
