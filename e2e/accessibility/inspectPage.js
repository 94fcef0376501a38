// Checks that axe-core cannot make: 44-point targets, numbers spoken digit by digit, and contrast
// over gradients. Each exported function is self-contained, because it runs inside the page.

/** Returns one line per control without a role, a label or a 44-point target. */
export function findControlViolations() {
  const MIN_TARGET_SIZE = 44;
  const NATIVE_CONTROLS = 'a, button, input, textarea';
  const controls = [...document.querySelectorAll(`${NATIVE_CONTROLS}, [tabindex="0"]`)].filter(
    (control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
  );

  return controls.flatMap((control) => {
    const label = control.ariaLabel ?? (control.labels?.[0] ?? control).innerText;
    const faults = [
      !control.role && !control.matches(NATIVE_CONTROLS) && 'no role',
      !label && 'no label',
      Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE && 'small target',
    ];
    return faults.filter(Boolean).map((fault) => `${fault}: ${label || control.outerHTML}`);
  });
}

/** Returns one line per number that a screen reader would say in thousands. */
export function findUnseparatedNumbers() {
  function getSpokenTexts(node) {
    if (node.nodeType === Node.TEXT_NODE) return [node.data];
    if (node.ariaHidden === 'true' || !node.checkVisibility?.()) return [];
    return node.ariaLabel ? [node.ariaLabel] : [...node.childNodes].flatMap(getSpokenTexts);
  }

  return getSpokenTexts(document.body)
    .filter((text) => /\b\d{5}\b/.test(text))
    .map((text) => `unseparated number: ${text}`);
}

/** Returns one line per text that extends past the window's left or right edge. */
export function findOverflowingText() {
  return [...document.querySelectorAll('h1, h2, h3, p, li, label, button')]
    .filter((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      return !element.matches('.visually-hidden') && (left < 0 || right > window.innerWidth);
    })
    .map((element) => `overflow: ${element.innerText}`);
}

/** Returns one line per enabled text below 4.5:1. `backgroundPng` is the page without its text. */
export async function findLowContrastText(backgroundPng) {
  const MIN_CONTRAST_RATIO = 4.5;
  const bytes = Uint8Array.from(atob(backgroundPng), (character) => character.charCodeAt(0));
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);

  function getLuminance(channels) {
    const [red, green, blue] = [...channels]
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  return [...document.querySelectorAll('body *')].flatMap((element) => {
    const textNode = [...element.childNodes].find((node) => node.data?.trim());
    if (!textNode || element.closest('[aria-disabled="true"], :disabled')) return [];
    const range = document.createRange();
    range.selectNode(textNode);
    const { left, top, width, height } = range.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (document.elementFromPoint(x, y) !== element) return [];

    const luminances = [
      getComputedStyle(element).color.match(/[\d.]+/g),
      context.getImageData(x, y, 1, 1).data,
    ].map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_CONTRAST_RATIO ? [`contrast ${ratio.toFixed(1)}: ${textNode.data}`] : [];
  });
}
