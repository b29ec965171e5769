import { LineDrawing } from './LineDrawing';

const SIZE = { width: 100, height: 100 };
const NORTHWARD_LINE = [
  { lat: 10, lon: 20 },
  { lat: 10.1, lon: 20 },
];

describe('LineDrawing', () => {
  it('fits the vertices between the ends of a line', () => {
    const line = [
      { lat: 0, lon: 180 },
      { lat: 0.1, lon: 179.9 },
      { lat: -0.1, lon: -179.9 },
      { lat: 0, lon: 180 },
    ];

    expect(new LineDrawing([line], SIZE, 10).fitPath([]).path).toBe(
      'M50.0 50.0L10.0 10.0L90.0 90.0L50.0 50.0',
    );
  });

  it('keeps the path when a position moves the view less than a pixel', () => {
    const drawing = new LineDrawing([NORTHWARD_LINE], SIZE, 10);
    const fittedPath = drawing.fitPath([]);

    expect(drawing.fitPath([{ lat: 10.1001, lon: 20 }])).toBe(fittedPath);
  });

  it('redraws the path to fit a distant position', () => {
    const drawing = new LineDrawing([NORTHWARD_LINE], SIZE, 10);
    drawing.fitPath([]);

    expect(drawing.fitPath([{ lat: 10.2, lon: 20 }]).path).toBe(
      'M50.0 90.0L50.0 50.0',
    );
  });

  it('returns null with nothing to draw', () => {
    expect(new LineDrawing([], SIZE, 10).fitPath([])).toBeNull();
  });
});
