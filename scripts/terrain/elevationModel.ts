import { execFileSync } from 'node:child_process';
import type { LatLon } from '../../src/domain/geodesy/LatLon';
import type { Bounds } from '../../src/domain/map/bounds';
import { getElement } from '../../src/utils/arrays';
import { clamp } from '../../src/utils/numbers';

export interface ElevationModel {
  bounds: Bounds;
  getElevationM(position: LatLon): number;
}

/** Reads one version 1 `.npy` member of an `.npz` archive. */
function readArray(archivePath: string, name: string) {
  const file = execFileSync('unzip', ['-p', archivePath, `${name}.npy`]);
  const dataOffset = 10 + file.readUInt16LE(8);
  return {
    header: file.toString('latin1', 10, dataOffset),
    data: file.subarray(dataOffset),
  };
}

/** Cubic B-spline weights of the four samples around `fraction`. */
function computeSplineWeights(fraction: number): number[] {
  const remainder = 1 - fraction;
  return [
    remainder ** 3 / 6,
    2 / 3 - fraction ** 2 + fraction ** 3 / 2,
    2 / 3 - remainder ** 2 + remainder ** 3 / 2,
    fraction ** 3 / 6,
  ];
}

/** Reads Matplotlib's `jacksboro_fault_dem.npz`: 16-bit metres, in rows from north to south. */
export function readElevationModel(archivePath: string): ElevationModel {
  const readScalar = (name: string) =>
    readArray(archivePath, name).data.readDoubleLE();
  const { header, data } = readArray(archivePath, 'elevation');
  const shape = /\((\d+), (\d+)\)/.exec(header) ?? [];
  const rowCount = Number(getElement(shape, 1));
  const columnCount = Number(getElement(shape, 2));
  // The file's `ymin` is its northern edge.
  const bounds = {
    minLat: readScalar('ymax'),
    minLon: readScalar('xmin'),
    maxLat: readScalar('ymin'),
    maxLon: readScalar('xmax'),
  };

  function getSampleM(row: number, column: number): number {
    const index =
      clamp(row, 0, rowCount - 1) * columnCount +
      clamp(column, 0, columnCount - 1);
    return data.readInt16LE(2 * index);
  }

  function getElevationM({ lat, lon }: LatLon): number {
    const { minLat, minLon, maxLat, maxLon } = bounds;
    const y = (rowCount * (maxLat - lat)) / (maxLat - minLat) - 0.5;
    const x = (columnCount * (lon - minLon)) / (maxLon - minLon) - 0.5;
    const [row, column] = [Math.floor(y), Math.floor(x)];
    const columnWeights = computeSplineWeights(x - column);
    let elevationM = 0;
    computeSplineWeights(y - row).forEach((rowWeight, rowOffset) =>
      columnWeights.forEach((columnWeight, columnOffset) => {
        elevationM +=
          rowWeight *
          columnWeight *
          getSampleM(row + rowOffset - 1, column + columnOffset - 1);
      }),
    );
    return elevationM;
  }

  return { bounds, getElevationM };
}
