import { avatarColors } from './colors.js';

const MIN_BAR_HEIGHT = 0.24;

/** Heights of the logo's bars, as fractions of the tallest. */
export const LOGO_BAR_HEIGHTS = [0.4, 0.68, 1, 0.68, 0.4];

/** Returns one bar height per digit of `number`, as a fraction of the height of a 9. */
export function getBarHeights(number) {
  return [...number].map((digit) => MIN_BAR_HEIGHT + (Number(digit) / 9) * (1 - MIN_BAR_HEIGHT));
}

export function getAvatarColor(number) {
  return avatarColors[Number(number) % avatarColors.length];
}
