[data-page='legal'] {
  --contentWidth: 720px;
}

.legal {
  line-height: 1.5;
}

.legal h2 {
  margin-top: 16px;
}

.legal a {
  color: var(--accentText);
  font-weight: 600;
}

.legal-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.legal-tabs .button {
  min-height: 44px;
  padding: 0 clamp(10px, 10vw - 22px, 16px);
  font-size: 0.875rem;
}

.legal-tabs [aria-current] {
  background: var(--canvas);
}

.legal-summary {
  padding: 16px;
  border-radius: 16px;
  background: var(--accentContainer);
  font-weight: 600;
}

.retention-list > div {
  display: grid;
  gap: 4px 24px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
}

@media (min-width: 600px) {
  .retention-list > div {
    grid-template-columns: 1fr 2fr;
  }
}
