import { searchCatalog, searchFirstAid } from './searchCatalog';

describe('searchCatalog', () => {
  it.each([
    ['not breathing', 'adultCpr'],
    ["he isn't breathing", 'adultCpr'],
    ['baby not breathing', 'childCpr'],
    ['unconscious, not breathing', 'adultCpr'],
    ["can't move legs", 'headAndSpineInjury'],
    ['bleading', 'severeBleeding'],
    ['epipen', 'anaphylaxis'],
    ['epi pen', 'anaphylaxis'],
    ['freezing', 'hypothermia'],
    ['hypothermea', 'hypothermia'],
    ['frost bite', 'frostbite'],
    ['bitten by a snake', 'snakebite'],
    ['I twisted my ankle', 'sprains'],
    ['broke leg', 'fractures'],
    ['chest pain', 'heartAttackAndStroke'],
    ['heat stroke', 'heatIllness'],
    ['stroke', 'heartAttackAndStroke'],
    ['turniquet', 'severeBleeding'],
    ['CHOK', 'choking'],
  ])('puts the guide for "%s" first', (query, guideId) => {
    expect(searchCatalog(query)[0]).toMatchObject({ guideId });
  });

  it.each([
    ['where am I', 'Position'],
    ["I'm lost", 'GetHelp'],
    ['sunset', 'SunMoon'],
    ['compas', 'AnchorCompass'],
    ['sos', 'Sos'],
    ['map', 'Map'],
  ])('puts the tool for "%s" first', (query, route) => {
    expect(searchCatalog(query)[0]).toMatchObject({ route });
  });

  it.each(['tie tarp', 'how do I tie a tarp'])(
    'puts a tensioning knot first for "%s"',
    (query) => {
      expect(['tautLine', 'truckersHitch']).toContain(
        searchCatalog(query)[0].knot?.id,
      );
    },
  );

  it.each(['', '  ', '?!', 'qzxqzx'])('finds nothing for "%s"', (query) => {
    expect(searchCatalog(query)).toEqual([]);
  });
});

describe('searchFirstAid', () => {
  it.each(["can't breathe", 'trouble breathing', 'difficulty breathing'])(
    'puts choking and anaphylaxis first for "%s"',
    (query) => {
      expect(searchFirstAid(query).slice(0, 2).sort()).toEqual([
        'anaphylaxis',
        'choking',
      ]);
    },
  );

  it('skips a tool that outranks the first guide', () => {
    expect(searchCatalog('lost')[0]).toMatchObject({ route: 'GetHelp' });
    expect(searchFirstAid('lost')[0]).toBe('distressSignals');
  });
});

it('does not read "cold" as a misspelling of "cord"', () => {
  const kinds = searchCatalog('cold').map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(new Set(['firstAid']));
});
