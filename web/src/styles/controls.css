/* Parts that the dial form and the call panel share. */

.card {
  padding: clamp(20px, 3vw, 32px);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-large);
  background: var(--color-card);
}

.bars {
  display: flex;
  align-items: center;
  gap: 0.09em;
}

.bars > span {
  width: 0.13em;
  border-radius: var(--radius-pill);
  background: currentColor;
  transition: height var(--duration) ease-out;
  forced-color-adjust: none;
}

.avatar {
  display: grid;
  place-items: center;
  width: var(--avatar-size);
  height: var(--avatar-size);
  border: 1px solid;
  border-radius: 50%;
  font-size: calc(var(--avatar-size) * 0.45);
  transition:
    color var(--duration),
    background-color var(--duration),
    border-color var(--duration);
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-small);
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--color-accent);
}

.icon-tile[data-tone='success'] {
  color: var(--color-success);
}

.icon-tile[data-tone='neutral'] {
  color: var(--color-text-secondary);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
  transition:
    filter var(--duration),
    scale var(--duration);
}

.button[data-variant='primary'] {
  width: 100%;
  min-height: 50px;
  padding-inline: 20px;
  background: var(--color-accent);
  color: var(--color-background);
  font-weight: 700;
}

.button[data-variant='quiet'] {
  width: 100%;
  min-height: 44px;
  color: var(--color-text-secondary);
  font-weight: 600;
}

.button[aria-disabled='true'] {
  cursor: default;
}

.button[aria-disabled='true']:not([data-is-pending='true']) {
  background: color-mix(in srgb, var(--color-accent) 12%, transparent);
  color: var(--color-accent);
}

.button:not([aria-disabled='true']):active {
  filter: brightness(0.9);
  scale: 0.98;
}

@media (hover: hover) {
  .button:not([aria-disabled='true'], :active):hover {
    filter: brightness(1.12);
  }
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
