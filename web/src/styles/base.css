/* Tokens, the reset and text styles. The --color-* properties come from the shared palette. */

:root {
  --radius-small: 12px;
  --radius-medium: 18px;
  --radius-large: 28px;
  --radius-pill: 999px;
  --text-caption: 0.8125rem;
  --text-large: 1.25rem;
  --text-number: 3rem;
  --duration: 140ms;

  background: var(--color-background);
  color: var(--color-text);
  font-family: 'DM Sans', system-ui, sans-serif;
  line-height: 1.5;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 3px;
}

.headline,
.title {
  font-family: Fraunces, Georgia, serif;
  font-style: italic;
  font-weight: 600;
  line-height: 1.1;
}

.headline {
  font-size: clamp(2.25rem, 1.2rem + 4.6vw, 4rem);
  letter-spacing: -0.015em;
}

.title {
  font-size: 1.75rem;
}

.lead {
  color: var(--color-text-secondary);
  font-size: clamp(1rem, 0.85rem + 0.6vw, 1.1875rem);
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
