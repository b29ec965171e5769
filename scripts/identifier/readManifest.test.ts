import { parseManifest } from './readManifest';

const HEADER = 'file,licence,scientific_name,hazardous,group';

describe('parseManifest', () => {
  it('reads a spreadsheet export with quoted fields', () => {
    const rows = parseManifest(
      `\uFEFF${HEADER}\r\n"a, ""b"".jpg","CC BY,\n4.0",Taxus,Yes,Plant\r\n\r\n`,
    );

    expect(rows).toEqual([
      {
        file: 'a, "b".jpg',
        scientific_name: 'Taxus',
        hazardous: true,
        group: 'plant',
      },
    ]);
  });

  it('names the row and column of an invalid value', () => {
    expect(() => parseManifest(`${HEADER}\na.jpg,,Taxus,maybe,plant`)).toThrow(
      /row 1.*hazardous/s,
    );
  });
});
