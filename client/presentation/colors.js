// The palette of the app and the website. No other file holds a colour literal.

export const colors = Object.freeze({
  background: '#0B0F18',
  card: '#151924',
  elevated: '#1A1F2E',
  control: '#242935',
  track: '#343A52',
  scrim: '#000000',
  highlight: '#FFFFFF',
  text: '#EAEAF0',
  textSecondary: '#9A9AA3',
  accent: '#FF634A',
  success: '#4CC38A',
  warning: '#FB923C',
  destructive: '#D93A3F',
  destructiveText: '#FF7076',
  border: '#FFFFFF12',
});

export const avatarColors = ['#FF8A73', '#F5B96B', '#8FD6B4', '#7FC4F5', '#B9A4FF', '#F59BC4'];

const TINT_OPACITY = 0.12;

/** Returns the six-digit hex `color` with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(color, opacity = TINT_OPACITY) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
