import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBrowserMapServices } from './map/createBrowserMapServices';
import { BrowserAudioPlayer } from './services/BrowserAudioPlayer';
import { BrowserDocumentPicker } from './services/BrowserDocumentPicker';
import { BrowserForecastSource } from './services/BrowserForecastSource';
import { BrowserImageDecoder } from './services/BrowserImageDecoder';
import { BrowserKeychain } from './services/BrowserKeychain';
import { BrowserModelRuntime } from './services/BrowserModelRuntime';
import { BrowserPhotoFiles } from './services/BrowserPhotoFiles';
import { BrowserPhotoPicker } from './services/BrowserPhotoPicker';
import { BrowserSharing } from './services/BrowserSharing';
import { BrowserStorage } from './services/BrowserStorage';
import { createBrowserCameraView } from './services/createBrowserCameraView';

/**
 * The fakes, plus what a browser can really do. A browser service extends its
 * fake, so that scenarios can set its state.
 */
export function createPreviewServices() {
  const fakes = createFakeServices();
  return {
    ...fakes,
    ...createBrowserMapServices(fakes),
    audio: new BrowserAudioPlayer(fakes.clock),
    documentPicker: new BrowserDocumentPicker(),
    forecast: new BrowserForecastSource(fakes.clock),
    keychain: new BrowserKeychain(),
    imageDecoder: new BrowserImageDecoder(),
    models: new BrowserModelRuntime(),
    photoFiles: new BrowserPhotoFiles(),
    photoPicker: new BrowserPhotoPicker(),
    sharing: new BrowserSharing(),
    storage: new BrowserStorage(),
    CameraView: createBrowserCameraView(),
  } satisfies Services;
}
