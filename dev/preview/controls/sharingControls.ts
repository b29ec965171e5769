import type { SimulatedPhone } from '../SimulatedPhone';
import { createReadout, type Control } from './controlElements';

export function createSharingControls({
  services: { links, sharing },
}: SimulatedPhone): Control[] {
  return [
    createReadout('Clipboard', () => sharing.clipboardText),
    createReadout('Shared text', () => sharing.sharedTexts.at(-1)),
    createReadout('Shared file', () => {
      const file = sharing.sharedFiles.at(-1);
      return file && `${file.baseName}.${file.extension}`;
    }),
    createReadout('Opened URL', () => links.openedUrls.at(-1)),
  ];
}
