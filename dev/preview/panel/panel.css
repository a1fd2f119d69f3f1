/* Chromium can paint the root's background outside the frame's rounded corners. */
:root:has(.phone) {
  background: #000;
}

.wide-layout {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 24px;
  background: var(--canvas);
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 40px);
  padding: 7px;
  border: 2px solid var(--border);
  border-radius: 36px;
  background: #000;
  box-shadow: 0 0 120px var(--accentContainer);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    clip-path: inset(0 round 28px);
  }
}

.panel {
  display: grid;
  flex: 0 1 692px;
  grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
  align-items: start;
  gap: 12px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 12px 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  color-scheme: dark;

  :is(h1, h2, p, pre, ul) {
    margin: 0;
    padding: 0;
  }

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 10px;
  }

  h1 {
    margin-right: auto;
    font: 28px/36px BricolageGrotesque-ExtraBold;
  }

  h2 {
    font: 18px/24px BricolageGrotesque-ExtraBold;
  }

  :is(section, ul, .panel-column) {
    display: grid;
    gap: 12px;
  }

  section {
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
  }

  strong {
    font: 14px/20px Inter-SemiBold;
  }

  :is(p, code, summary span) {
    display: block;
    color: var(--textMuted);
    font-size: 13px;
  }

  code {
    font-family: JetBrainsMono-Bold;
    user-select: all;
  }

  select {
    flex: none;
    width: 140px;
    padding: 8px 10px;
    border: 0;
    border-radius: 12px;
    background: var(--surfaceRaised);
    color: var(--accentText);
    font: 13px/20px Inter-SemiBold;
    cursor: pointer;
  }

  summary {
    cursor: pointer;
  }

  details pre {
    margin-top: 8px;
    padding: 12px;
    border-radius: 12px;
    background: var(--canvas);
    font: inherit;
    white-space: pre-wrap;
  }

  [role='alert'] {
    color: var(--danger);
  }

  :is(:focus-visible, label:has(:focus-visible)) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel-action {
  flex: none;
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: var(--accentContainer);
  color: var(--accentText);
  font: 13px/20px Inter-SemiBold;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    background: var(--accent);
    color: var(--onAccent);
  }

  &:disabled {
    opacity: 0.5;
  }
}
