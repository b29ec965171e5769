import { writeGpx, type GpxContent } from '../../../src/domain/gpx/writeGpx';

export async function writeGpxText(content: GpxContent): Promise<string> {
  let xml = '';
  for await (const text of writeGpx(content)) {
    xml += text;
  }
  return xml;
}
