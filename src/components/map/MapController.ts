import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';
import { normalizeSignedAngle } from '../../domain/geodesy/angles';
import type { LatLon } from '../../domain/geodesy/LatLon';
import {
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type Camera,
} from '../../domain/map/camera';
import type { MapHandle } from '../../services/MapViewProps';
import { clamp } from '../../utils/numbers';

const ZOOM_TOLERANCE = 0.01;
const BEARING_TOLERANCE_DEG = 0.5;
const COARSE_ZOOM_STEP = 0.25;

function isSameBearing(firstDeg: number, secondDeg: number): boolean {
  return (
    Math.abs(normalizeSignedAngle(firstDeg - secondDeg)) < BEARING_TOLERANCE_DEG
  );
}

/** The camera of one map. It changes on every frame, so only small components observe it. */
export class MapController {
  camera: Camera;
  /** The camera keeps the user's position at the centre. */
  isFollowing = false;
  /** The camera turns with the user's heading. */
  isHeadingUp = false;
  hasBaseMapFailed = false;
  private handle: MapHandle | null = null;
  /** The target of the running animation, which a new animation must still reach. */
  private pendingChanges: Partial<Camera> = {};

  constructor(
    camera: Camera,
    private readonly animationDurationMs: number,
  ) {
    this.camera = camera;
    makeObservable(this, {
      camera: observableRef,
      isFollowing: observable,
      isHeadingUp: observable,
      hasBaseMapFailed: observable,
      coarseZoom: computed,
      isNorthUp: computed,
      handleCameraChange: action,
      moveCamera: action,
      showCamera: action,
      startFollowing: action,
      toggleOrientation: action,
      setBaseMapFailed: action,
    });
  }

  get coarseZoom(): number {
    return Math.round(this.camera.zoom / COARSE_ZOOM_STEP) * COARSE_ZOOM_STEP;
  }

  get isNorthUp(): boolean {
    return !this.isHeadingUp && isSameBearing(this.camera.bearingDeg, 0);
  }

  /** The `ref` of the map view. A move that was made before it mounted is applied now. */
  readonly setHandle = (handle: MapHandle | null): void => {
    this.handle = handle;
    if (Object.keys(this.pendingChanges).length > 0) {
      handle?.moveCamera(this.pendingChanges, 0);
    }
  };

  handleCameraChange(camera: Camera, isGesture: boolean): void {
    const target = { ...camera, ...this.pendingChanges };
    const hasReachedTarget =
      Math.abs(camera.zoom - target.zoom) < ZOOM_TOLERANCE &&
      isSameBearing(camera.bearingDeg, target.bearingDeg);
    this.camera = camera;
    if (isGesture || hasReachedTarget) {
      this.pendingChanges = {};
    }
    if (isGesture) {
      this.stopFollowing();
    }
  }

  moveCamera(changes: Partial<Camera>): void {
    this.pendingChanges = { ...this.pendingChanges, ...changes };
    if (this.handle === null) {
      this.camera = { ...this.camera, ...changes };
    } else {
      this.handle.moveCamera(this.pendingChanges, this.animationDurationMs);
    }
  }

  centerOn({ lat, lon }: LatLon): void {
    this.moveCamera({ center: { lat, lon } });
  }

  changeZoom(zoomOffset: number): void {
    const zoom = (this.pendingChanges.zoom ?? this.camera.zoom) + zoomOffset;
    this.moveCamera({ zoom: clamp(zoom, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM) });
  }

  showCamera(camera: Camera): void {
    this.stopFollowing();
    this.moveCamera(camera);
  }

  startFollowing(): void {
    this.isFollowing = true;
  }

  /** Returns to north-up, or from there changes to heading-up. */
  toggleOrientation(): void {
    this.isHeadingUp = this.isNorthUp;
    if (this.isHeadingUp) {
      this.startFollowing();
    } else {
      this.moveCamera({ bearingDeg: 0 });
    }
  }

  setBaseMapFailed(hasFailed: boolean): void {
    this.hasBaseMapFailed = hasFailed;
  }

  private stopFollowing(): void {
    this.isFollowing = false;
    this.isHeadingUp = false;
  }
}
