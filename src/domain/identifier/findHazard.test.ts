import { findHazard, findHazards } from './findHazard';

describe('findHazard', () => {
  it.each([
    ['a species by its genus', 'Urtica dioica', 'Nettle'],
    ['a species before its genus', 'Urtica ferox', 'Tree nettle'],
    [
      'a subspecies by its species',
      'Canis lupus arctos',
      'Wolf, coyote and dingo',
    ],
  ])('finds %s', (_description, scientificName, expectedName) => {
    expect(findHazard(scientificName).name).toBe(expectedName);
  });

  it('does not extend a species entry to its genus', () => {
    expect(findHazard('Pieris rapae')).toBeNull();
  });

  it('does not match a bird to the plant genus of the same name', () => {
    expect(findHazard('Oenanthe oenanthe')).toBeNull();
  });
});

describe('findHazards', () => {
  it('returns a shared entry once', () => {
    expect(findHazards(['Datura', 'Brugmansia'])).toHaveLength(1);
  });
});
