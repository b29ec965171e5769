import type { PhotoFile, PhotoFiles } from '../../src/services/PhotoFiles';

const BASE64_SEPARATOR = ';base64,';

/** Keeps each photo's temporary path as its URI. In the preview that is a data URI. */
export class FakePhotoFiles implements PhotoFiles {
  readonly urisByFileName = new Map<string, string>();

  getUri(fileName: string): string {
    return this.urisByFileName.get(fileName) ?? 'data:,';
  }

  async addPhoto(temporaryPath: string, fileName: string): Promise<void> {
    this.urisByFileName.set(fileName, temporaryPath);
  }

  async listPhotos(): Promise<PhotoFile[]> {
    return [...this.urisByFileName].map(([fileName, uri]) => ({
      fileName,
      sizeBytes: uri.length,
    }));
  }

  async deletePhoto(fileName: string): Promise<void> {
    this.urisByFileName.delete(fileName);
  }

  async readBase64(fileName: string): Promise<string | null> {
    return this.getUri(fileName).split(BASE64_SEPARATOR)[1] ?? null;
  }

  writeBase64(fileName: string, base64: string): Promise<void> {
    // The sample photos are SVG, which a browser does not detect from the content.
    const type = atob(base64).startsWith('<svg') ? 'svg+xml' : 'jpeg';
    return this.addPhoto(
      `data:image/${type}${BASE64_SEPARATOR}${base64}`,
      fileName,
    );
  }
}
