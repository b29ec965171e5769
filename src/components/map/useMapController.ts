import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Camera } from '../../domain/map/camera';
import { MapController } from './MapController';

const ANIMATION_DURATION_MS = 200;

export function useMapController(
  getInitialCamera: () => Camera,
): MapController {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(
    () =>
      new MapController(
        getInitialCamera(),
        isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      ),
  );
  return controller;
}
