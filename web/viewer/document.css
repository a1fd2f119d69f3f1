/* What React Native styles cannot reach. */

body {
  background: var(--canvas);
  scrollbar-color: var(--border) transparent;
}

/* `:where` lets a text input keep its own focus style. */
:where(:focus-visible) {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

/* Shown until the script and the fonts have loaded. */
.splash {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto;
  padding: 16px;
  color: var(--text);
  font-family: system-ui, sans-serif;
  text-align: center;
}

@media (scripting: enabled) and (prefers-reduced-motion: no-preference) {
  .splash img {
    animation: pulse 800ms infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.55;
  }
}
