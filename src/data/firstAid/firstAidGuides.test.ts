import { GUIDELINE_REGIONS } from '../../domain/firstAid/guidelineRegion';
import { getAllSteps, getProcedures, getStepsForRegion } from './FirstAidGuide';
import { FIRST_AID_GUIDES, GUIDE_CATEGORIES } from './firstAidGuides';
import { ILLUSTRATION_IDS } from './illustrations/illustrations';

function getOptionSteps(guideId, label) {
  return FIRST_AID_GUIDES[guideId].procedure.options.find(
    (option) => option.label === label,
  ).steps;
}

function getOptionIllustrations(guideId, label) {
  return getOptionSteps(guideId, label).map((step) => step.illustration);
}

describe('GUIDE_CATEGORIES', () => {
  it('lists each guide once', () => {
    const listedIds = GUIDE_CATEGORIES.flatMap(({ guideIds }) => guideIds);

    expect(listedIds.sort()).toEqual(Object.keys(FIRST_AID_GUIDES).sort());
  });
});

describe('FIRST_AID_GUIDES', () => {
  it.each([
    ['signs', []],
    ['doNot', []],
    ['sources', []],
    ['keywords', []],
    ['evacuate', ['radioCall', 'distressSignals']],
  ])('has %s in every guide except %j', (field, expectedIds) => {
    const idsWithEmptyField = Object.keys(FIRST_AID_GUIDES).filter(
      (guideId) => FIRST_AID_GUIDES[guideId][field].length === 0,
    );

    expect(idsWithEmptyField).toEqual(expectedIds);
  });

  it.each(['illustration', 'title'])(
    'repeats no %s within a procedure',
    (field) => {
      const proceduresWithRepeats = Object.values(FIRST_AID_GUIDES)
        .flatMap(getProcedures)
        .filter(
          ({ steps }) =>
            new Set(steps.map((step) => step[field])).size < steps.length,
        );

      expect(proceduresWithRepeats).toEqual([]);
    },
  );

  it('uses every illustration', () => {
    const usedIds = Object.values(FIRST_AID_GUIDES)
      .flatMap(getAllSteps)
      .map((step) => step.illustration);

    expect(new Set(usedIds)).toEqual(new Set(ILLUSTRATION_IDS));
  });

  it.each([
    ['snakebite', 'bandageLimb', ['Australia']],
    ['snakebite', 'washBite', ['North America']],
    ['ticksAndStings', 'pullTick', ['Tick, outside Australia']],
    ['ticksAndStings', 'bandageLimb', ['Funnel-web spider']],
    ['choking', 'abdominalThrusts', ['Adult or child']],
    ['ticksAndStings', 'pourVinegar', ['Box jellyfish']],
    ['heartAttackAndStroke', 'giveAspirin', ['Chest pain']],
  ])('in %s, restricts %s to %j', (guideId, illustration, expectedLabels) => {
    const labels = FIRST_AID_GUIDES[guideId].procedure.options
      .map((option) => option.label)
      .filter((label) =>
        getOptionIllustrations(guideId, label).includes(illustration),
      );

    expect(labels).toEqual(expectedLabels);
  });

  it.each([
    ['choking', 'abdominalThrusts', ['default', 'europe']],
    ['choking', 'chestThrusts', ['australasia']],
    ['drowning', 'twoBreaths', ['default', 'australasia']],
    ['drowning', 'fiveBreaths', ['europe']],
    ['childCpr', 'babyFiveBreaths', ['europe']],
    ['childCpr', 'childFiveBreaths', ['europe']],
  ])(
    'in %s, shows %s in regions %j',
    (guideId, illustration, expectedRegions) => {
      const regions = GUIDELINE_REGIONS.filter((region) =>
        getProcedures(FIRST_AID_GUIDES[guideId])
          .flatMap((procedure) => getStepsForRegion(procedure, region))
          .some((step) => step.illustration === illustration),
      );

      expect(regions).toEqual(expectedRegions);
    },
  );

  it.each(['snakebite', 'ticksAndStings'])(
    "takes no %s step from the phone's region",
    (guideId) => {
      const regionalSteps = getAllSteps(FIRST_AID_GUIDES[guideId]).filter(
        (step) => step.regions,
      );

      expect(regionalSteps).toEqual([]);
    },
  );

  it('ends every snakebite procedure with a link to CPR', () => {
    const proceduresWithoutCpr = getProcedures(
      FIRST_AID_GUIDES.snakebite,
    ).filter(
      ({ steps }) => !steps.at(-1).relatedGuideIds?.includes('adultCpr'),
    );

    expect(proceduresWithoutCpr).toEqual([]);
  });
});
