const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const WEBSITE_SIZES = [{ width: 1280, height: 800 }, ...PHONE_SIZES];

/** Long enough for a sheet or a screen to finish its transition. Some animations never end. */
const TRANSITION_MS = 400;

/**
 * Writes `<pathPrefix>-<width>x<height>.png` for each size, then restores the page's size.
 *
 * @param {{ sizes?: { width: number, height: number }[], fullPage?: boolean }} [options]
 */
export async function captureAllSizes(client, pathPrefix, options = {}) {
  const { page } = client;
  const isPhone = 'controls' in client;
  const { sizes = isPhone ? PHONE_SIZES : WEBSITE_SIZES, fullPage } = options;
  const originalSize = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `${pathPrefix}-${size.width}x${size.height}.png`, fullPage });
  }
  await page.setViewportSize(originalSize);
}
