import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { createCamera } from '../../domain/map/camera';
import { MapController } from './MapController';

const CAMERA = createCamera(DEFAULT_POSITION, 12);
const DURATION_MS = 200;

/** The map never reports a change by itself, as if each animation were still running. */
function createController() {
  const controller = new MapController(CAMERA, DURATION_MS);
  const moveCamera = jest.fn();
  controller.setHandle({ moveCamera });
  return { controller, moveCamera };
}

describe('MapController', () => {
  it('adds a second zoom press to the target of the first', () => {
    const { controller, moveCamera } = createController();

    controller.changeZoom(1);
    controller.changeZoom(1);

    expect(moveCamera).toHaveBeenLastCalledWith({ zoom: 14 }, DURATION_MS);
  });

  it('completes a zoom that a new fix interrupts', () => {
    const { controller, moveCamera } = createController();
    controller.changeZoom(1);
    controller.handleCameraChange({ ...CAMERA, zoom: 12.4 }, false);

    controller.centerOn(DEFAULT_POSITION);

    expect(moveCamera).toHaveBeenLastCalledWith(
      { zoom: 13, center: DEFAULT_POSITION },
      DURATION_MS,
    );
  });

  it('abandons a zoom that a gesture interrupts', () => {
    const { controller, moveCamera } = createController();
    controller.changeZoom(1);
    controller.handleCameraChange({ ...CAMERA, zoom: 9 }, true);

    controller.centerOn(DEFAULT_POSITION);

    expect(moveCamera).toHaveBeenLastCalledWith(
      { center: DEFAULT_POSITION },
      DURATION_MS,
    );
  });

  it('applies a move that was made before the map mounted', () => {
    const controller = new MapController(CAMERA, DURATION_MS);
    const moveCamera = jest.fn();
    controller.changeZoom(-1);

    controller.setHandle({ moveCamera });

    expect(moveCamera).toHaveBeenCalledWith({ zoom: 11 }, 0);
  });
});
