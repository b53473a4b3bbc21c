/* The tokens are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: #f0f4f8;
  --surface: #ffffff;
  --surface-raised: #e2eaf2;
  --outline: #cdd5e0;
  --field-outline: #6b7280;
  --foreground: #0d0d0d;
  --foreground-muted: #4a4a4a;
  --primary: #0055b3;
  --on-primary: #ffffff;
  --success: #046c4e;
  --warning: #8a4b00;
  --amber: #ffb300;
  --danger: #b01818;
  --plate: #ffd53d;
  --on-plate: #0d0d0d;
  --hero: linear-gradient(135deg, #0a1f3a, #0f2855, #14124a);
  --on-hero: #ffffff;
  --on-hero-muted: #c9d4e3;
  --font-text: "Exo 2", system-ui, sans-serif;
  --font-plate: "JetBrains Mono", ui-monospace, monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #141414;
    --surface-raised: #1f1f1f;
    --outline: rgb(255 255 255 / 9%);
    --foreground: #f0f0f0;
    --foreground-muted: #a0a0a0;
    --primary: #4a9cc6;
    --on-primary: #04121c;
    --success: #4ade80;
    --warning: #ffb300;
    --danger: #ff6b6b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* Keeps the error below a focused field in view. */
html {
  scroll-padding-bottom: 4rem;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 600px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.4 var(--font-text);
  overflow-wrap: anywhere;
}

h1 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  line-height: 1.2;
}

h2,
strong {
  font-size: 1rem;
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.site-header {
  padding: 16px 0 20px;
}

main {
  flex: 1;
}

.site-footer {
  padding: 32px 0 24px;
  text-align: center;
}

.site-footer p {
  white-space: pre-line;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.stack.loose {
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row.spread {
  flex-wrap: wrap;
  justify-content: space-between;
}

.muted,
.detail {
  color: var(--foreground-muted);
}

.detail {
  font-size: 0.875rem;
}

.section-label {
  margin-top: 8px;
  color: var(--foreground-muted);
  font-size: 0.75rem;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

/* A tone sets the colour and the tint of a badge, an icon tile or a banner. */
[data-tone] {
  --tone: var(--primary);
  --tint: color-mix(in srgb, var(--tint-base, var(--tone)) 13%, var(--surface));
}

[data-tone="success"] {
  --tone: var(--success);
}

[data-tone="warning"] {
  --tone: var(--warning);
  --tint-base: var(--amber);
}

[data-tone="danger"] {
  --tone: var(--danger);
}
