import { colors } from '@fiveline/client/presentation/colors.js';

import './preview.css';

/** Makes the palette available to the style sheets, as `var(--accent)` and so on. */
export function applyPageStyle() {
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}
