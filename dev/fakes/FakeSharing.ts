import type { SharedFile, Sharing } from '../../src/services/Sharing';
import { joinChunks } from '../joinChunks';

export interface RecordedFile extends Omit<SharedFile, 'chunks'> {
  text: string;
}

export class FakeSharing implements Sharing {
  clipboardText: string | null = null;
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: RecordedFile[] = [];

  copyText(text: string): void {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile({ chunks, ...metadata }: SharedFile): Promise<void> {
    const text = await joinChunks(chunks);
    this.sharedFiles.push({ ...metadata, text });
  }

  /** Adds the file to `sharedFiles`. */
  async saveFile(file: SharedFile): Promise<boolean> {
    await this.shareFile(file);
    return true;
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
