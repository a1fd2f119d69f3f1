body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: 12px 16px 8px;
  background: var(--gradient);
  color: var(--onBrand);
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  width: 100%;
  max-width: 1040px;
}

.site-header a,
.footer-links a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  text-decoration: none;
}

.site-header .caption {
  font-weight: 600;
}

.site-header .caption:hover,
.footer-links a:hover {
  text-decoration: underline;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: var(--contentWidth, 480px);
  padding: clamp(8px, 12vh - 64px, 64px) 0 32px;
}

.site-footer {
  display: grid;
  width: 100%;
  max-width: 480px;
}

.footer-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.footer-links a {
  padding-inline: 8px;
}

.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  --focusRing: var(--accentText);
  padding: 20px;
  border-radius: 28px;
  background: var(--surface);
  color: var(--text);
}

.bullet-list {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.footnote {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 4px;
  font-weight: 600;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 16px;
  background: var(--gradient);
  color: var(--onBrand);
  font-size: 20px;
}

.sheet {
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding: 8px;
  border: 0;
  background: none;
  animation: slide-in 200ms ease-out;
}

.sheet .card {
  border: 1px solid var(--border);
}

.sheet::backdrop {
  background: rgb(0 0 0 / 60%);
}

@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(16px);
  }
}

@media (min-width: 600px) {
  body {
    padding: 24px 32px 16px;
  }

  .card {
    gap: 16px;
    padding: 32px;
  }

  .sheet {
    max-width: 416px;
    margin-bottom: auto;
  }
}
