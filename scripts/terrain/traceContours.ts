import type { Feature } from 'geojson';
import simplify from 'simplify-js';
import { getElement } from '../../src/utils/arrays';
import type { ElevationModel } from './elevationModel';

const GRID_SIZE = 1600;
const SIMPLIFY_TOLERANCE_CELLS = 0.12;
const MIN_VERTEX_COUNT = 12;

/** An edge is `2 * sampleIndex` for the one to the right of a sample, plus 1 for the one below. */
function getEdgeSamples(edge: number): [number, number] {
  const index = Math.floor(edge / 2);
  return [index, index + (edge % 2 === 0 ? 1 : GRID_SIZE)];
}

/** Marching squares: maps each edge that the contour crosses to the next one along it. */
function linkEdges(grid: Float64Array, levelM: number): Map<number, number> {
  const nextEdges = new Map<number, number>();
  const isAbove = (index: number) => getElement(grid, index) > levelM;
  for (let row = 0; row < GRID_SIZE - 1; row++) {
    for (let column = 0; column < GRID_SIZE - 1; column++) {
      const top = row * GRID_SIZE + column;
      const bottom = top + GRID_SIZE;
      // Clockwise from the top left. Each edge follows its corner.
      const corners = [top, top + 1, bottom + 1, bottom].map(isAbove);
      if (!corners.includes(!corners[0])) {
        continue;
      }
      const edges = [2 * top, 2 * top + 3, 2 * bottom, 2 * top + 1];
      const exits = edges.filter(
        (_, side) => corners[side] && !corners[(side + 1) % 4],
      );
      edges
        .filter((_, side) => !corners[side] && corners[(side + 1) % 4])
        .forEach((entry, index) =>
          nextEdges.set(entry, getElement(exits, index)),
        );
    }
  }
  return nextEdges;
}

/** Consumes `nextEdges`. Open lines come first, so that each is followed from its start. */
function collectLines(nextEdges: Map<number, number>): number[][] {
  const targets = new Set(nextEdges.values());
  const edges = [...nextEdges.keys()];
  const openStarts = edges.filter((edge) => !targets.has(edge));
  return [...openStarts, ...edges].map((start) => {
    const line: number[] = [];
    let edge: number | undefined = start;
    while (edge !== undefined) {
      const nextEdge = nextEdges.get(edge);
      line.push(edge);
      nextEdges.delete(edge);
      edge = nextEdge;
    }
    return line;
  });
}

/** Line features with an `elevationM` property, at every multiple of `intervalM`. */
export function traceContours(
  { bounds, getElevationM }: ElevationModel,
  intervalM: number,
): Feature[] {
  const toPosition = (x: number, y: number) => ({
    lon:
      bounds.minLon + ((bounds.maxLon - bounds.minLon) * x) / (GRID_SIZE - 1),
    lat:
      bounds.maxLat - ((bounds.maxLat - bounds.minLat) * y) / (GRID_SIZE - 1),
  });
  const grid = Float64Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
    getElevationM(toPosition(index % GRID_SIZE, Math.floor(index / GRID_SIZE))),
  );

  function findCrossing(edge: number, levelM: number) {
    const [from, to] = getEdgeSamples(edge);
    const fromM = getElement(grid, from);
    const fraction = (levelM - fromM) / (getElement(grid, to) - fromM);
    const [x, y] = [from % GRID_SIZE, Math.floor(from / GRID_SIZE)];
    return to === from + 1 ? { x: x + fraction, y } : { x, y: y + fraction };
  }

  const levelsM = new Set(
    grid.map((elevationM) => intervalM * Math.floor(elevationM / intervalM)),
  );
  return [...levelsM].flatMap((elevationM) => {
    // The offset keeps a lake surface at a round elevation from producing noise.
    const levelM = elevationM + 0.01;
    return collectLines(linkEdges(grid, levelM))
      .filter((edges) => edges.length >= MIN_VERTEX_COUNT)
      .map((edges): Feature => {
        const crossings = edges.map((edge) => findCrossing(edge, levelM));
        const coordinates = simplify(crossings, SIMPLIFY_TOLERANCE_CELLS, true)
          .map(({ x, y }) => toPosition(x, y))
          .map(({ lat, lon }) => [lon, lat]);
        return {
          type: 'Feature',
          geometry: { type: 'LineString', coordinates },
          properties: { elevationM },
        };
      });
  });
}
