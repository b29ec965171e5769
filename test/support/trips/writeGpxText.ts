import { joinChunks } from '../../../dev/joinChunks';
import { writeGpx, type GpxContent } from '../../../src/domain/gpx/writeGpx';

export function writeGpxText(content: GpxContent): Promise<string> {
  return joinChunks(writeGpx(content));
}
