import {
  findControlViolations,
  findLowContrastText,
  findUnseparatedNumbers,
} from './inspectPage.js';

/** A constructed style sheet, which the website's Content-Security-Policy does not govern. */
async function captureWithoutText(page) {
  await page.evaluate(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('* { -webkit-text-fill-color: transparent }');
    document.adoptedStyleSheets.push(styleSheet);
  });
  const png = await page.screenshot({ scale: 'css', animations: 'disabled' });
  await page.evaluate(() => void document.adoptedStyleSheets.pop());
  return png.toString('base64');
}

/** Resolves one line per accessibility violation on the screen of a phone or of the website. */
export async function auditScreen({ page }) {
  const backgroundPng = await captureWithoutText(page);
  return [
    ...(await page.evaluate(findLowContrastText, backgroundPng)),
    ...(await page.evaluate(findControlViolations)),
    ...(await page.evaluate(findUnseparatedNumbers)),
  ];
}
