import type { Feature } from 'geojson';
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import type { Camera } from '../../src/domain/map/camera';
import type { MapOverlay } from '../../src/domain/map/overlays/MapOverlay';
import type { MapHandle, MapViewProps } from '../../src/services/MapViewProps';

/** Keeps the camera and the props of one map, and draws nothing. */
class FakeMapRenderer implements MapHandle {
  camera: Camera;

  constructor(public props: MapViewProps) {
    this.camera = props.initialCamera;
  }

  moveCamera(changes: Partial<Camera>): void {
    this.camera = { ...this.camera, ...changes };
    this.props.onCameraChange(this.camera, false);
  }

  simulateGesture(changes: Partial<Camera>): void {
    this.camera = { ...this.camera, ...changes };
    this.props.onCameraChange(this.camera, true);
  }

  getOverlay(overlayId: string): MapOverlay {
    const overlay = this.props.overlays.find(({ id }) => id === overlayId);
    if (!overlay) {
      throw new Error(`overlayId must name an overlay, received ${overlayId}`);
    }
    return overlay;
  }

  getFeatures(overlayId: string): Feature[] {
    return this.getOverlay(overlayId).data.features;
  }
}

/** Tests read and operate the newest map through `services.MapView.getRenderer()`. */
export function createFakeMapView() {
  const renderers = new Set<FakeMapRenderer>();

  function FakeMapView(props: MapViewProps) {
    const [renderer] = useState(() => new FakeMapRenderer(props));
    useLayoutEffect(() => {
      renderer.props = props;
    });
    useLayoutEffect(() => {
      renderers.add(renderer);
      return () => void renderers.delete(renderer);
    }, [renderer]);
    useImperativeHandle(props.ref, () => renderer, [renderer]);
    return null;
  }

  return Object.assign(FakeMapView, {
    getRenderer: () => [...renderers].at(-1),
  });
}
