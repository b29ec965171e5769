import { checkIosProject } from './checkIosProject';

it('finds no problem in the iOS project', () => {
  expect(checkIosProject()).toEqual([]);
});
