import { getAccessState } from './entitlement';

const ENTITLEMENT = {
  isPro: true,
  productId: 'pro',
  expiresAt: '2027-06-01T00:00:00Z',
  lastVerifiedAt: '2027-05-01T00:00:00Z',
};

it.each([
  ['2027-06-01T00:00:00.000Z', 'active'],
  ['2027-06-01T00:00:00.001Z', 'grace'],
  ['2027-06-08T00:00:00.000Z', 'grace'],
  ['2027-06-08T00:00:00.001Z', 'ended'],
])('at %s the state is %s', (now, expectedState) => {
  expect(getAccessState(ENTITLEMENT, Date.parse(now))).toBe(expectedState);
});

it('is ended before expiresAt when isPro is false', () => {
  expect(getAccessState({ ...ENTITLEMENT, isPro: false }, 0)).toBe('ended');
});

it('stays active when expiresAt is null', () => {
  const entitlement = { ...ENTITLEMENT, expiresAt: null };

  expect(getAccessState(entitlement, Date.parse('2099-01-01'))).toBe('active');
});
