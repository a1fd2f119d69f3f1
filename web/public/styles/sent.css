.sent-list {
  gap: 8px;
  list-style: none;
}

.sent-row {
  --focusRing: var(--accentText);
  display: flex;
  align-items: center;
  padding-right: 8px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
}

.sent-row a {
  display: grid;
  flex: 1;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding: 16px 0 16px 16px;
  border-radius: inherit;
  outline-offset: -4px;
  text-decoration: none;
}

.sent-row button {
  flex: none;
  width: 44px;
  min-height: 44px;
  padding: 0;
  background: none;
  color: var(--textMuted);
}

.sent-row:not(.is-replied) .tile {
  background: var(--surfaceRaised);
  color: var(--textMuted);
}

.sent-row.is-replied .sent-preview {
  font-weight: 600;
}

.sent-preview > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.sent-details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 8px;
  margin-top: 4px;
}

.badge {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--canvas);
}

.badge-accent {
  background: var(--accentContainer);
  color: var(--accentText);
  font-weight: 600;
}

.skeleton {
  width: 80%;
  height: 16px;
  margin-block: 3px;
  border-radius: 8px;
  background: var(--surfaceRaised);
  animation: pulse 800ms infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.text-button {
  align-self: center;
  background: none;
  color: inherit;
}
