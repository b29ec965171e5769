import type { FrameLocator } from '@playwright/test';

/** The direction of the needle's tip as it is drawn, clockwise from the top of the screen. */
export function measureNeedleDeg(phone: FrameLocator) {
  return phone
    .getByTestId('compassNeedle')
    .locator('path')
    .first()
    .evaluate((needle: SVGPathElement) => {
      const screenMatrix = needle.getScreenCTM();
      const center = new DOMPoint(0, 0).matrixTransform(screenMatrix);
      const tip = needle.getPointAtLength(0).matrixTransform(screenMatrix);
      const angleRad = Math.atan2(tip.x - center.x, center.y - tip.y);
      return (Math.round((angleRad * 180) / Math.PI) + 360) % 360;
    });
}
