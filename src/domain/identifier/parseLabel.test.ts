import { parseLabel } from './parseLabel';

describe('parseLabel', () => {
  it.each([
    ['Daucus carota (wild carrot)', 'Daucus carota', 'Wild carrot'],
    ['Drosera arcturi ()', 'Drosera arcturi', 'Drosera arcturi'],
    ['Malus \\xd7domestica (Apple)', 'Malus ×domestica', 'Apple'],
    [
      'Circus cyaneus (Harrier (American))',
      'Circus cyaneus',
      'Harrier (American)',
    ],
    ['background', null, 'Not recognised'],
  ])('parses %s', (line, scientificName, commonName) => {
    expect(parseLabel(line)).toEqual({ scientificName, commonName });
  });

  it('rejects another format', () => {
    expect(() => parseLabel('404: Not Found')).toThrow(
      'received "404: Not Found"',
    );
  });
});
