import { summarizeEvaluations } from './summarizeEvaluations';

function summarizeHemlock(overrides) {
  return summarizeEvaluations([
    {
      row: {
        scientific_name: 'Conium or Cicuta',
        hazardous: true,
        group: 'plant',
      },
      assessment: {
        candidates: [],
        hazardTaxa: [],
        isUncertain: false,
        ...overrides,
      },
      otherAssessments: [],
      durationMs: 1,
    },
  ]);
}

describe('summarizeEvaluations', () => {
  it.each([
    [{}, 1],
    [{ isUncertain: true }, 0],
    [{ hazardTaxa: ['Daucus'] }, 0],
  ])('counts %j as %i false negatives', (overrides, expected) => {
    expect(summarizeHemlock(overrides).hazardFalseNegativeCount).toBe(expected);
  });

  it('matches any of the expected genera', () => {
    const candidates = [
      { scientificName: null },
      { scientificName: 'Cicuta maculata' },
    ];

    expect(summarizeHemlock({ candidates })).toMatchObject({
      plantTop1Count: 0,
      plantTop3Count: 1,
    });
  });
});
