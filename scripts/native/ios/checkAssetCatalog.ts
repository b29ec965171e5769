import { posix } from 'node:path';
import { z } from 'zod';
import { parseXml } from '../parseXml';
import { findPaths, getText, type ProjectFiles } from '../projectFiles';
import { APP_DIRECTORY } from './iosFiles';

const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const STORYBOARD_PATH = `${APP_DIRECTORY}/BootSplash.storyboard`;
const ASSET_EXTENSIONS = { image: 'imageset', namedColor: 'colorset' };

const imageSetSchema = z.object({
  images: z.array(z.object({ filename: z.string().optional() })),
});

function checkImageSet(files: ProjectFiles, path: string): string[] {
  const { images } = imageSetSchema.parse(JSON.parse(getText(files, path)));
  const fileNames = images.flatMap(({ filename }) => filename ?? []);
  if (fileNames.length === 0) {
    return [`${path}: the set has no image`];
  }
  return fileNames
    .filter((fileName) => !files.has(`${posix.dirname(path)}/${fileName}`))
    .map((fileName) => `${path}: ${fileName} does not exist`);
}

function checkStoryboardAssets(files: ProjectFiles): string[] {
  const storyboard = parseXml(getText(files, STORYBOARD_PATH));
  return Object.entries(ASSET_EXTENSIONS)
    .flatMap(([tagName, extension]) =>
      [...storyboard.getElementsByTagName(tagName)].map(
        (element) => `${element.getAttribute('name')}.${extension}`,
      ),
    )
    .filter((name) => !files.has(`${CATALOG_DIRECTORY}/${name}/Contents.json`))
    .map((name) => `${STORYBOARD_PATH}: ${name} does not exist`);
}

export function checkAssetCatalog(files: ProjectFiles): string[] {
  const setPaths = findPaths(files, /\.(appicon|image)set\/Contents\.json$/);
  return [
    ...setPaths.flatMap((path) => checkImageSet(files, path)),
    ...checkStoryboardAssets(files),
  ];
}
