/* The page's layout. Phones get one column with the card second; wide windows get two. */

:root {
  --header-height: 64px;
}

body {
  min-height: 100svh;
  background:
    radial-gradient(
      440px 400px at 92% 24px,
      color-mix(in srgb, var(--color-accent) 17%, transparent),
      transparent
    ),
    radial-gradient(
      320px 320px at 0 460px,
      color-mix(in srgb, var(--color-accent) 7%, transparent),
      transparent
    );
}

.page {
  max-width: 480px;
  margin-inline: auto;
  padding: 0 16px 48px;
}

.page-header {
  display: flex;
  align-items: center;
  min-height: var(--header-height);
}

.logo {
  display: flex;
  align-items: center;
  gap: 9px;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

.logo .bars {
  color: var(--color-accent);
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

.hero-introduction {
  display: grid;
  gap: 12px;
  padding-top: 12px;
}

.features {
  display: grid;
  gap: 14px;
}

.features li {
  display: flex;
  align-items: center;
  gap: 14px;
}

.privacy {
  margin-top: 48px;
  padding-top: 32px;
  border-top: 1px solid var(--color-border);
}

.privacy ul {
  display: grid;
  gap: 24px 32px;
  margin-top: 24px;
}

.privacy li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-content: start;
  gap: 2px 14px;
}

.privacy .icon-tile {
  grid-row: span 2;
}

.privacy h3 {
  font-size: 1rem;
  font-weight: 600;
}

.privacy p {
  color: var(--color-text-secondary);
  font-size: 0.9375rem;
  text-wrap: pretty;
}

.recovery {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  min-height: 70svh;
  text-align: center;
}

.recovery .card {
  padding-top: 32px;
}

.recovery .lead {
  margin: 12px 0 24px;
  font-size: 1rem;
  text-wrap: balance;
}

@media (max-width: 899.98px) {
  .lead br {
    display: none;
  }

  /* A call takes the first screen. The heading stays available to screen readers. */
  .hero[data-has-call='true'] .hero-introduction {
    position: absolute;
    clip-path: inset(50%);
  }
}

@media (max-width: 899.98px) and (max-height: 640px) {
  :root {
    --header-height: 52px;
  }

  .hero {
    gap: 16px;
  }

  .hero-introduction {
    gap: 8px;
    padding-top: 4px;
  }

  .headline {
    font-size: 2rem;
  }
}

@media (min-width: 900px) {
  :root {
    --header-height: 90px;
  }

  .page {
    max-width: 1184px;
    padding: 0 32px 80px;
  }

  .hero {
    grid-template:
      '. card' 1fr
      'introduction card' auto
      'features card' auto
      '. card' 1fr / minmax(0, 1fr) 440px;
    gap: 30px 48px;
    min-height: min(100svh - var(--header-height), 800px);
    padding-bottom: 32px;
  }

  .hero-introduction {
    grid-area: introduction;
    gap: 20px;
  }

  .features {
    grid-area: features;
  }

  .hero-card {
    grid-area: card;
    align-self: center;
  }

  .privacy {
    margin-top: 0;
    padding-top: 48px;
  }

  .privacy ul {
    grid-template-columns: 1fr 1fr;
    gap: 32px 64px;
    margin-top: 32px;
  }
}
