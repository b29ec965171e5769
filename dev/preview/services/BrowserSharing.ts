import type { SharedFile } from '../../../src/services/Sharing';
import { FakeSharing } from '../../fakes/FakeSharing';

/** Downloads each shared file. */
export class BrowserSharing extends FakeSharing {
  override async shareFile(file: SharedFile): Promise<void> {
    await super.shareFile(file);
    const text = this.sharedFiles.at(-1)?.text ?? '';
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: file.mimeType }));
    link.download = `${file.baseName}.${file.extension}`;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
