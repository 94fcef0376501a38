// The brand images, as SVG. Each is the five-bar logo at some size, on some background.

import { colors } from '@fiveline/client/presentation/colors.js';
import { LOGO_BAR_HEIGHTS } from '@fiveline/client/presentation/numberAvatar.js';

const VIEW_SIZE = 100;
const CENTER = VIEW_SIZE / 2;
// Both are fractions of the logo's height. They make the logo as wide as it is high.
const BAR_WIDTH = 0.128;
const BAR_PITCH = 0.218;

function roundCoordinate(value) {
  return Number(value.toFixed(2));
}

function drawLogo({ height, color }) {
  const bars = LOGO_BAR_HEIGHTS.map((barHeight, index) => {
    const attributes = {
      x: CENTER + ((index - 2) * BAR_PITCH - BAR_WIDTH / 2) * height,
      y: CENTER - (barHeight * height) / 2,
      width: BAR_WIDTH * height,
      height: barHeight * height,
      rx: (BAR_WIDTH * height) / 2,
    };
    const pairs = Object.entries(attributes).map(
      ([name, value]) => `${name}="${roundCoordinate(value)}"`,
    );
    return `<rect ${pairs.join(' ')}/>`;
  });
  return `<g fill="${color}">${bars.join('')}</g>`;
}

function drawBackground({ cornerRadius = 0 } = {}) {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${colors.background}"/>`;
}

// A linear gradient compresses to a fraction of the size of a radial one.
function drawGlow() {
  return `<linearGradient id="glow" x2="0" y2="1">
      <stop stop-color="${colors.accent}" stop-opacity="0.2"/>
      <stop offset="0.8" stop-color="${colors.accent}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>`;
}

function createSvg(...layers) {
  const viewBox = `0 0 ${VIEW_SIZE} ${VIEW_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>\n`;
}

const ICON_SVG = createSvg(
  drawBackground(),
  drawGlow(),
  drawLogo({ height: 58, color: colors.accent }),
);

// Android shows the middle two thirds of an adaptive icon.
const ADAPTIVE_LOGO_HEIGHT = 40;

export const FAVICON_SVG = createSvg(
  drawBackground({ cornerRadius: 22 }),
  drawLogo({ height: 72, color: colors.accent }),
);

/** `path` is relative to the repository root. */
export const PNG_IMAGES = [
  { path: 'app/assets/icon.png', sizePx: 1024, svg: ICON_SVG },
  {
    // Also the monochrome icon, of which Android uses only the alpha channel.
    path: 'app/assets/adaptive-icon.png',
    sizePx: 1024,
    svg: createSvg(drawLogo({ height: ADAPTIVE_LOGO_HEIGHT, color: colors.accent })),
  },
  {
    // Android crops the splash image to a circle.
    path: 'app/assets/splash-icon.png',
    sizePx: 1024,
    svg: createSvg(drawLogo({ height: 64, color: colors.accent })),
  },
  {
    path: 'app/assets/notification-icon.png',
    sizePx: 96,
    svg: createSvg(drawLogo({ height: 84, color: colors.highlight })),
  },
  { path: 'web/public/apple-touch-icon.png', sizePx: 180, svg: ICON_SVG },
];
