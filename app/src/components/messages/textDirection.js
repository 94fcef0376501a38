// React Native aligns text by the app's language. A message aligns by its own script.

const LETTER = /\p{L}/u;
// The Unicode blocks that are reserved for right-to-left scripts.
const RIGHT_TO_LEFT_LETTER =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

export const DIRECTION_STYLES = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
};

/** Returns the direction of the first letter of `text`, or `defaultDirection` if it has none. */
function getTextDirection(text, defaultDirection) {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) return defaultDirection;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}

/**
 * Splits `text` at the line breaks where its direction changes.
 *
 * @returns {{ direction: 'ltr' | 'rtl', text: string }[]}
 */
export function splitByDirection(text) {
  const blocks = [];
  let direction = getTextDirection(text, 'ltr');
  // Blank lines stay with the line after them, because a trailing one may not be drawn.
  for (const line of text.split(/(?<!\n)\n/)) {
    direction = getTextDirection(line, direction);
    const lastBlock = blocks.at(-1);
    if (lastBlock?.direction === direction) lastBlock.text += `\n${line}`;
    else blocks.push({ direction, text: line });
  }
  return blocks;
}
