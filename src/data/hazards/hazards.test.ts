import { HAZARDS } from './hazards';

const TAXA = HAZARDS.flatMap((hazard) => hazard.taxa);

describe('HAZARDS', () => {
  it('has at least 150 entries', () => {
    expect(HAZARDS.length).toBeGreaterThanOrEqual(150);
  });

  it('lists each taxon once', () => {
    expect(TAXA).toEqual([...new Set(TAXA)]);
  });

  it('has an entry for every lookalike', () => {
    const lookalikeTaxa = HAZARDS.flatMap(
      (hazard) => hazard.lookalikeTaxa ?? [],
    );

    expect(lookalikeTaxa.filter((taxon) => !TAXA.includes(taxon))).toEqual([]);
  });

  it('names a dangerous taxon in every lookalike entry', () => {
    const incompleteEntries = HAZARDS.filter(
      ({ kind, lookalikeTaxa }) =>
        kind === 'lookalike' && !lookalikeTaxa?.length,
    );

    expect(incompleteEntries).toEqual([]);
  });

  it('contains no reassuring word', () => {
    expect(JSON.stringify(HAZARDS)).not.toMatch(
      /safe|edible|harmless|non-?(toxic|venomous)/i,
    );
  });
});
