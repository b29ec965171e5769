import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { BrowserAudioPlayer } from './services/BrowserAudioPlayer';
import { BrowserDocumentPicker } from './services/BrowserDocumentPicker';
import { BrowserForecastSource } from './services/BrowserForecastSource';
import { BrowserKeychain } from './services/BrowserKeychain';
import { BrowserSharing } from './services/BrowserSharing';
import { BrowserStorage } from './services/BrowserStorage';

/**
 * The fakes, plus what a browser can really do. A browser service extends its
 * fake, so that scenarios can set its state.
 */
export function createPreviewServices() {
  const fakes = createFakeServices();
  return {
    ...fakes,
    audio: new BrowserAudioPlayer(fakes.clock),
    documentPicker: new BrowserDocumentPicker(),
    forecast: new BrowserForecastSource(fakes.clock),
    keychain: new BrowserKeychain(),
    sharing: new BrowserSharing(),
    storage: new BrowserStorage(),
  } satisfies Services;
}
