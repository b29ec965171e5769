// Writes the icons, splash images and widget previews from assets/icon.
// Usage: npx tsx scripts/generateIcons.ts
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { THEME_COLORS } from '../src/theme/colors';

type SourceName = 'background' | 'logo' | 'silhouette';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Backbearing/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PX = 1024;
const ICON_LOGO_RATIO = 0.75;
const SPLASH_LOGO_SIZE_DP = 128;
const WIDGET_NAMES = ['check_in', 'medical_id', 'position', 'sos'];
/** Three pixels per SVG unit. */
const PREVIEW_DENSITY_DPI = 216;

/** Launchers keep the middle 66 dp of a 108 dp layer, and the splash screen 192 dp of 288. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher_background', 'background', 108, 108],
  ['mipmap', 'ic_launcher_foreground', 'logo', 56, 108],
  ['mipmap', 'ic_launcher_monochrome', 'silhouette', 48, 108],
  ['drawable', 'ic_notification', 'silhouette', 22, 24],
  ['drawable', 'bootsplash_logo', 'logo', SPLASH_LOGO_SIZE_DP, 288],
] as const;

/** Renders a source at `sizePx`, centred on a transparent square of `canvasSizePx`. */
function renderSource(
  name: SourceName,
  sizePx: number,
  canvasSizePx = sizePx,
): Promise<Buffer> {
  const startPx = Math.floor((canvasSizePx - sizePx) / 2);
  const endPx = canvasSizePx - sizePx - startPx;
  return sharp(`assets/icon/${name}.svg`)
    .resize(sizePx, sizePx)
    .extend({
      top: startPx,
      left: startPx,
      bottom: endPx,
      right: endPx,
      background: 'transparent',
    })
    .png({ compressionLevel: 9 })
    .toBuffer();
}

async function writeOutput(path: string, data: Buffer | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, data);
}

function writeAssetContents(asset: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  return writeOutput(
    `${IOS_ASSETS}/${asset}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, source, sizeDp, canvasSizeDp] of ANDROID_IMAGES) {
      await writeOutput(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        await renderSource(source, sizeDp * scale, canvasSizeDp * scale),
      );
    }
  }
}

/** The widget picker shows these before Android 12, and the layouts from then on. */
async function writeWidgetPreviews(): Promise<void> {
  for (const name of WIDGET_NAMES) {
    const preview = sharp(`assets/icon/preview_${name}.svg`, {
      density: PREVIEW_DENSITY_DPI,
    });
    await writeOutput(
      `${ANDROID_RESOURCES}/drawable-nodpi/preview_${name}.png`,
      await preview.png({ compressionLevel: 9 }).toBuffer(),
    );
  }
}

async function writeIosIcon(): Promise<void> {
  const filename = 'AppIcon.png';
  const logo = await renderSource('logo', IOS_ICON_SIZE_PX * ICON_LOGO_RATIO);
  // The App Store rejects an icon with an alpha channel.
  const icon = await sharp(await renderSource('background', IOS_ICON_SIZE_PX))
    .composite([{ input: logo }])
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toBuffer();
  await writeOutput(`${IOS_ASSETS}/AppIcon.appiconset/${filename}`, icon);
  await writeAssetContents('AppIcon.appiconset', {
    images: [
      { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
    ],
  });
}

async function writeIosSplashAssets(): Promise<void> {
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `logo@${scale}x.png`;
    await writeOutput(
      `${IOS_ASSETS}/BootSplashLogo.imageset/${filename}`,
      await renderSource('logo', SPLASH_LOGO_SIZE_DP * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetContents('BootSplashLogo.imageset', { images });
  await writeAssetContents('BootSplashBackground.colorset', {
    colors: [
      buildColorEntry(THEME_COLORS.light.backgroundTop),
      {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        ...buildColorEntry(THEME_COLORS.dark.backgroundTop),
      },
    ],
  });
}

function buildColorEntry(hexColor: string): object {
  const components = {
    alpha: '1.000',
    red: `0x${hexColor.slice(1, 3)}`,
    green: `0x${hexColor.slice(3, 5)}`,
    blue: `0x${hexColor.slice(5, 7)}`,
  };
  return { color: { 'color-space': 'srgb', components }, idiom: 'universal' };
}

void Promise.all([
  writeAndroidImages(),
  writeWidgetPreviews(),
  writeIosIcon(),
  writeIosSplashAssets(),
]);
