.call-panel {
  --avatar-size: clamp(64px, 14svh, 120px);
  --ring-gap: calc(var(--avatar-size) * 0.18);
  --control-size: 74px;
  --section-gap: clamp(8px, 2svh, 20px);

  display: flex;
  flex-direction: column;
  align-items: center;
  text-align: center;
}

.call-encryption {
  display: flex;
  align-items: center;
  gap: 6px;
}

.call-avatar {
  position: relative;
  margin-block: calc(var(--ring-gap) * 2 + var(--section-gap))
    calc(var(--ring-gap) * 2 + var(--section-gap) / 2);
}

.call-avatar::before,
.call-avatar::after {
  content: '';
  position: absolute;
  inset: calc(var(--ring-gap) * -1);
  border: 1px solid color-mix(in srgb, var(--color-highlight) 12%, transparent);
  border-radius: 50%;
}

.call-avatar::after {
  inset: calc(var(--ring-gap) * -2);
  border-color: var(--color-border);
}

.call-panel:is([data-state='ringing'], [data-state='connecting']) .call-avatar::before,
.call-panel:is([data-state='ringing'], [data-state='connecting']) .call-avatar::after {
  animation: pulse 1.2s ease-in-out infinite alternate;
}

.call-panel[data-state='ended'] .call-avatar {
  opacity: 0.55;
}

@keyframes pulse {
  to {
    opacity: 0.5;
    scale: 0.92;
  }
}

.call-number {
  outline: 0;
  font-size: min(var(--text-number), 13vw);
  font-weight: 700;
  letter-spacing: 0.06em;
  line-height: 1.2;
}

.call-status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
}

.call-panel:is([data-state='connected'], [data-state='reconnecting']) .call-status::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--color-success);
}

.call-panel[data-state='reconnecting'] .call-status::before {
  background: var(--color-warning);
}

/* The width is fixed because the font's digits are proportional. */
.call-timer {
  min-width: 3.4em;
  color: var(--color-text-secondary);
  text-align: start;
}

.call-detail {
  display: grid;
  place-items: center;
  min-height: 68px;
  margin-block: var(--section-gap);
}

.call-detail > .caption {
  max-width: 18rem;
  text-wrap: balance;
}

.verification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-medium);
  background: var(--color-elevated);
  text-align: start;
}

.verification-code {
  font-size: var(--text-large);
  font-weight: 700;
  letter-spacing: 0.1em;
  line-height: 1.3;
}

.call-controls,
.call-follow-up {
  display: flex;
  justify-content: center;
  width: 100%;
  min-height: calc(var(--control-size) + 32px);
}

.call-follow-up {
  flex-direction: column;
  justify-content: end;
  gap: 4px;
  /* When the peer hangs up first, a tap aimed at End must not land on Call again. */
  animation: ignore-pointer 800ms step-end !important;
}

@keyframes ignore-pointer {
  from {
    pointer-events: none;
  }

  to {
    pointer-events: none;
  }
}

.call-controls {
  gap: 56px;
}

.call-controls .button {
  flex-direction: column;
  border-radius: var(--radius-medium);
  font-size: var(--text-caption);
}

.call-controls .button > span {
  display: grid;
  place-items: center;
  width: var(--control-size);
  height: var(--control-size);
  border: 1px solid var(--color-border);
  border-radius: 50%;
  background: var(--color-control);
  transition: background-color var(--duration);
}

.call-controls .button[aria-pressed='true'] > span {
  background: var(--color-text);
  color: var(--color-background);
}

.call-controls .button[data-variant='destructive'] > span {
  background: var(--color-destructive);
  color: var(--color-highlight);
}

@media (max-height: 640px) {
  .call-panel {
    --control-size: 64px;
  }
}
