.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  border-radius: 0.75em;
  background: var(--tint);
  color: var(--tone);
}

.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

.badge {
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}

.banner {
  align-items: flex-start;
  border-color: var(--tone);
  background: var(--tint);
  color: var(--tone);
}

.banner p {
  color: var(--foreground);
  font-size: 0.875rem;
}

.hero {
  padding: 20px;
  border-radius: 20px;
  background: var(--hero);
  color: var(--on-hero);
  print-color-adjust: exact;
  --foreground-muted: var(--on-hero-muted);
}

.plate {
  padding: 4px 12px;
  border-radius: 6px;
  background: var(--plate);
  color: var(--on-plate);
  font: 700 clamp(1.0625rem, 5.5vw, 1.375rem) var(--font-plate);
  letter-spacing: 1px;
}

/* The motorist copies it to the payment page, so 0 must differ from O. */
.reference {
  font-family: var(--font-plate);
}

.amount {
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1.25;
}

.facts div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 24px;
}

.facts dt {
  flex: none;
}

.facts dd {
  font-weight: 600;
  text-align: right;
}

.photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

/* With an odd number of photos, the first fills a row. */
.photos li:first-child:nth-last-child(odd) {
  grid-column: span 2;
}

.photos a,
.photos img {
  display: block;
  width: 100%;
  border-radius: 12px;
}

.photos img {
  position: relative;
  aspect-ratio: auto 3 / 4;
  border: 1px solid var(--outline);
  background: var(--surface-raised);
  color: var(--foreground-muted);
  font-size: 0.875rem;
}

/* A browser generates this box only for an image that failed to load. */
.photos img::after {
  content: "This photo didn’t load. Select it to try again.";
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 12px;
  background: inherit;
  text-align: center;
}

.message {
  align-items: center;
  padding: 48px 8px 16px;
  text-align: center;
}

.message .icon-tile {
  font-size: 1.5rem;
}
