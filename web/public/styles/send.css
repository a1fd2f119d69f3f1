.recipient {
  display: flex;
  align-items: center;
  gap: 12px;
}

.avatar {
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--canvas);
  color: var(--accent);
  font-family: var(--displayFont);
  font-weight: 800;
  text-transform: uppercase;
}

.composer {
  padding-top: 14px;
  border-radius: 20px;
  background: var(--canvas);
}

.composer:has(textarea:focus) {
  outline: 2px solid var(--accentText);
}

.composer textarea {
  display: block;
  width: 100%;
  height: clamp(4.75rem, 15vh, 7.75rem);
  padding: 0 16px;
  outline: 0;
  font-size: 1.125rem;
  resize: none;
}

.composer ::placeholder {
  color: var(--textMuted);
  opacity: 1;
}

.composer-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 8px 12px 8px 8px;
}

.composer-toolbar .button {
  gap: 4px;
  min-height: 44px;
  padding: 0 clamp(8px, 10vw - 24px, 12px);
  background: var(--surface);
  font-size: 0.875rem;
}

.character-count {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.character-count.is-invalid {
  color: var(--danger);
  font-weight: 600;
}

.consent {
  text-align: center;
  text-wrap: balance;
}
