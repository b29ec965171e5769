import { expect, type FrameLocator, type Locator } from '@playwright/test';
import sharp from 'sharp';

export function getMapCanvas(phone: FrameLocator) {
  return phone.locator('canvas.maplibregl-canvas:visible');
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Rests before releasing, so that the map does not keep moving. */
export async function dragFromCenter(
  locator: Locator,
  offsetX: number,
  offsetY: number,
) {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 10 });
  await page.waitForTimeout(250);
  await page.mouse.up();
}

/** Counts drawn pixels by colour, in the part of the map that no control covers. */
async function countMapPixels(phone: FrameLocator) {
  const canvas = getMapCanvas(phone);
  const { x, y } = await getCenter(canvas);
  const image = await canvas.page().screenshot({
    clip: { x: x - 110, y: y - 150, width: 220, height: 300 },
  });
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  const counts = { terrain: 0, positionDot: 0 };
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const [red, green, blue] = pixels.subarray(offset, offset + 3);
    counts.terrain += Number(green > red + 4 && green > blue + 20);
    counts.positionDot += Number(red < 60 && blue > 190);
  }
  return counts;
}

export async function expectMapContent(
  phone: FrameLocator,
  expected: { hasTerrain: boolean; hasPositionDot: boolean },
) {
  await expect
    .poll(async () => {
      const counts = await countMapPixels(phone);
      return {
        hasTerrain: counts.terrain > 2000,
        hasPositionDot: counts.positionDot > 100,
      };
    })
    .toEqual(expected);
}
