import { resolveDeepLink } from './deepLinks';

describe('resolveDeepLink', () => {
  it.each([
    ['backbearing://check-in', 'CheckIn'],
    ['backbearing://position/', 'Position'],
    ['backbearing://sos?start=true', 'Sos'],
    ['backbearing://unknown', null],
    ['other://sos', null],
  ])('resolves %s to %s', (url, expectedRoute) => {
    expect(resolveDeepLink(url)).toBe(expectedRoute);
  });
});
