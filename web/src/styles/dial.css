.dial-form {
  --avatar-size: clamp(72px, 13svh, 96px);

  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 20px;
  padding-top: 8px;
  text-align: center;
}

.dial-form > .caption,
.field-error {
  text-wrap: balance;
}

.dial-form .button[data-variant='quiet'] {
  margin-block: -12px;
}

.number-field {
  width: 100%;
}

.number-field label {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.number-entry {
  position: relative;
  max-width: 340px;
  margin: 12px auto 0;
  padding: 6px 10px 4px;
  container-type: inline-size;
  border-radius: var(--radius-medium);
}

.number-entry input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding-inline: 12px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: none;
  color: transparent;
  font: 600 1.75rem monospace;
  caret-color: transparent;
  /* Each invisible digit is as wide as its cell, so a click puts the caret at that cell. */
  letter-spacing: calc(19cqw - 1ch);
  forced-color-adjust: none;
}

.number-entry[data-is-text-visible='false'] input::selection {
  background: transparent;
}

.number-cells {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 10px;
  font-size: min(var(--text-number), 14vw);
  font-weight: 600;
  line-height: 1.35;
}

.number-cells span {
  height: 1.35em;
  border-bottom: 2px solid transparent;
  transition: border-color var(--duration);
}

.number-cells span:empty {
  border-color: color-mix(in srgb, var(--color-text-secondary) 60%, transparent);
}

input:focus:not(:read-only) + .number-cells [data-has-caret='true'] {
  border-color: var(--color-accent);
}

input:focus + .number-cells [data-is-selected='true'] {
  background: var(--color-track);
}

/* With every cell filled, no cell shows the caret. */
.number-entry:has(input:focus:not(:read-only)):not(:has([data-has-caret='true'])) {
  outline: 1px solid color-mix(in srgb, var(--color-text-secondary) 60%, transparent);
}

.number-entry[data-is-text-visible='true'] input {
  border: 1px solid var(--color-destructive-text);
  color: var(--color-text);
  font-family: inherit;
  caret-color: var(--color-accent);
  letter-spacing: 0.06em;
  text-align: center;
}

.number-entry[data-is-text-visible='true'] .number-cells {
  visibility: hidden;
}

.field-error {
  margin-top: 8px;
  color: var(--color-destructive-text);
  font-size: 0.875rem;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  border-radius: var(--radius-medium);
  background: var(--color-control);
  text-align: start;
  text-wrap: pretty;
}

.notice svg {
  color: var(--color-warning);
}

.notice-title {
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.35;
}

@media (max-height: 640px) {
  .dial-form {
    gap: 12px;
    padding-top: 0;
  }

  .dial-form .avatar {
    display: none;
  }

  .dial-form .button[data-variant='quiet'] {
    margin-top: -8px;
  }

  .number-entry {
    margin-top: 4px;
  }

  .notice {
    gap: 10px;
    padding: 10px 12px;
  }
}
