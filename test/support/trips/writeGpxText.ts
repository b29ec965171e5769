import { writeGpx, type GpxContent } from '../../../src/domain/gpx/writeGpx';
import { joinChunks } from '../../../dev/joinChunks';

export function writeGpxText(content: GpxContent): Promise<string> {
  return joinChunks(writeGpx(content));
}
