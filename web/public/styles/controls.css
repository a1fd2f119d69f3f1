.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: 999px;
  background: var(--surfaceRaised);
  color: var(--text);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  transition:
    transform 150ms,
    opacity 150ms;
}

@media (hover: hover) {
  .button:hover {
    opacity: 0.9;
  }
}

.button:active {
  transform: scale(0.97);
}

.button-primary {
  background: var(--text);
  color: var(--canvas);
}

@media (prefers-color-scheme: dark) {
  .button-primary {
    background: var(--accent);
    color: var(--onAccent);
  }
}

.button-translucent {
  background: var(--translucentSurface);
  color: var(--onBrand);
}

.button-danger {
  background: var(--danger);
  color: var(--onDanger);
}

.button[aria-disabled='true'] .icon {
  display: none;
}

.button[aria-disabled='true']::before {
  content: '';
  flex: none;
  width: 1.25em;
  height: 1.25em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.field {
  display: grid;
  gap: 4px;
  text-align: start;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--canvas);
  outline-offset: -1px;
}

.field input[aria-invalid='true'] {
  --focusRing: var(--danger);
  border-color: var(--danger);
}

.form-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

/* An empty live region stays in the accessibility tree, so that its next text is announced. */
.form-error:empty,
.toast:empty {
  position: absolute;
  padding: 0;
}

.warning-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warningContainer);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}

.warning-bar button {
  --focusRing: currentColor;
  flex: none;
  min-width: 44px;
  min-height: 44px;
  margin: -8px 0 -8px auto;
  text-decoration: underline;
}

.toast {
  position: fixed;
  inset: 8px 8px auto;
  max-width: 480px;
  margin-inline: auto;
  padding: 16px 24px;
  border-radius: 999px;
  background: var(--canvas);
  color: var(--text);
  font-weight: 600;
  text-align: center;
  pointer-events: none;
}

.toast:not(:empty) {
  animation: slide-in 200ms ease-out;
}

@media (min-width: 600px) {
  .toast {
    top: 20px;
  }
}
