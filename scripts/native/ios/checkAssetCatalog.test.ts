import { removeProjectFiles } from '../../../test/support/editIosProject';
import { checkAssetCatalog } from './checkAssetCatalog';
import { readIosFiles } from './iosFiles';

it.each([
  [/AppIcon\.appiconset\/.*\.png$/, /AppIcon.*\.png does not exist/],
  [/BootSplashLogo/, /storyboard: BootSplashLogo\.imageset does not exist/],
  [
    /BootSplashBackground/,
    /storyboard: BootSplashBackground\.colorset does not exist/,
  ],
])('reports the absence of %s', (pathPattern, expectedPattern) => {
  const files = removeProjectFiles(pathPattern);

  expect(checkAssetCatalog(files)).toContainEqual(
    expect.stringMatching(expectedPattern),
  );
});

it('reports an icon set with no image', () => {
  const path =
    'ios/Backbearing/Images.xcassets/AppIcon.appiconset/Contents.json';
  const files = readIosFiles().set(path, '{"images":[{"size":"1024x1024"}]}');

  expect(checkAssetCatalog(files)).toContain(`${path}: the set has no image`);
});
