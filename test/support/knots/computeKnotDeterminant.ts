import { findCrossings } from './crossings';

const CLOSURE_DEPTH = 1000;

/** Bareiss elimination, which is exact for integers. */
function computeAbsoluteDeterminant(matrix) {
  let previousPivot = 1n;
  for (let index = 0; index < matrix.length; index++) {
    const pivotIndex = matrix.findIndex(
      (row, rowIndex) => rowIndex >= index && row[index] !== 0n,
    );
    if (pivotIndex === -1) {
      return 0;
    }
    [matrix[index], matrix[pivotIndex]] = [matrix[pivotIndex], matrix[index]];
    const pivotRow = matrix[index];
    for (let rowIndex = index + 1; rowIndex < matrix.length; rowIndex++) {
      const row = matrix[rowIndex];
      matrix[rowIndex] = row.map(
        (value, column) =>
          (value * pivotRow[index] - row[index] * pivotRow[column]) /
          previousPivot,
      );
    }
    previousPivot = pivotRow[index];
  }
  return Math.abs(Number(previousPivot));
}

/** Joins the end of each line to the start of the next, in front of the knot. */
function closeLines(lines) {
  const vertices = lines.flatMap((line, index) => {
    const depth = CLOSURE_DEPTH + index;
    const end = line.at(-1);
    const [start] = lines[(index + 1) % lines.length];
    return [
      ...line,
      { x: end.x + 0.013, y: end.y + 0.007, depth },
      { x: start.x + 0.011, y: start.y + 0.017, depth },
    ];
  });
  return [...vertices, vertices[0]];
}

/** The determinant of the closed knot: a minor of its colouring matrix. */
export function computeKnotDeterminant(lines) {
  const crossings = findCrossings([closeLines(lines)]).sort(
    (first, second) =>
      first.under.fractionalIndex - second.under.fractionalIndex,
  );
  const arcCount = crossings.length;
  const matrix = crossings.map(({ over }, index) => {
    const overArcIndex = crossings.filter(
      ({ under }) => under.fractionalIndex < over.fractionalIndex,
    ).length;
    const row = Array(arcCount).fill(0n);
    row[overArcIndex % arcCount] += 2n;
    row[index] -= 1n;
    row[(index + 1) % arcCount] -= 1n;
    return row;
  });
  return computeAbsoluteDeterminant(matrix.slice(1).map((row) => row.slice(1)));
}
