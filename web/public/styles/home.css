[data-page='home'] {
  --contentWidth: 1040px;
}

.hero {
  display: grid;
  align-items: center;
  gap: 32px;
}

.hero h1 {
  font-size: clamp(2.5rem, 6vw, 4.5rem);
  line-height: 1.02;
  letter-spacing: -0.03em;
}

.hero-text {
  gap: 16px;
  font-size: 1.125rem;
}

.hero-text p {
  max-width: 26em;
}

.hero-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
  font-size: 1rem;
}

.hero-actions .button {
  flex-grow: 1;
}

.hero .theme-dark {
  background: var(--canvas);
}

.hero-artwork {
  display: grid;
  order: -1;
  width: 100%;
  max-width: 440px;
  margin: auto;
  padding: 8px;
}

.hero-artwork .bubble {
  width: auto;
  max-width: 82%;
  padding: 0.8em 0.9em;
  font-size: clamp(1.125rem, 5.4vw, 1.75rem);
  transform: rotate(-5deg);
}

.hero-artwork :nth-child(2) {
  justify-self: end;
  transform: rotate(4deg);
}

.hero-artwork :nth-child(3) {
  justify-self: start;
  margin: 16px 0 0 24px;
  background: var(--yellow);
  color: var(--onBrand);
  transform: rotate(-3deg);
}

.home-section {
  gap: 16px;
  margin-top: 40px;
}

.card-grid {
  display: grid;
  gap: 12px;
  list-style: none;
}

.card-grid .card {
  gap: 8px;
}

.card-grid .tile {
  margin-bottom: 8px;
}

@media (min-width: 860px) {
  .hero {
    grid-template-columns: 6fr 5fr;
    padding-block: 40px;
  }

  .hero-artwork {
    order: 0;
  }

  .hero-actions .button {
    flex-grow: 0;
  }

  .card-grid {
    grid-template-columns: repeat(3, 1fr);
  }
}
