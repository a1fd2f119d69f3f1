@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-800-normal.woff2')
    format('woff2');
}

:root {
  --bodyFont: system-ui, sans-serif;
  --displayFont: 'Bricolage Grotesque', var(--bodyFont);
  --gradient: linear-gradient(135deg, var(--teal), var(--blue), var(--violet));
  background: var(--teal);
  color-scheme: light dark;
  text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, ul, ol, dl, dd) {
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  font: 1rem/1.375 var(--bodyFont);
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-underline-offset: 0.2em;
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

strong,
h2,
h3,
dt {
  font-size: inherit;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--focusRing, var(--onBrand));
  outline-offset: 2px;
}

.display {
  font: 800 2rem/1.125 var(--displayFont);
  letter-spacing: -0.015em;
  text-wrap: balance;
}

.title {
  font: 800 1.5rem/1.17 var(--displayFont);
  letter-spacing: -0.01em;
}

.caption {
  font-size: 0.8125rem;
}

.muted {
  color: var(--textMuted);
}

.user-text {
  /* Stacked combining marks would otherwise draw over the rest of the page. */
  clip-path: inset(-4px);
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
