.notice {
  padding-block: 32px;
  text-align: center;
}

.notice > .title,
.notice > p {
  text-wrap: balance;
}

.notice-artwork {
  position: relative;
  align-self: center;
  margin: 8px 0 16px 40px;
}

.notice-artwork::before {
  content: '';
  position: absolute;
  top: 16px;
  left: -44px;
  width: 112px;
  height: 112px;
  border-radius: 32px;
  background: var(--surfaceRaised);
  transform: rotate(-14deg);
}

.notice-artwork .tile {
  width: 120px;
  height: 120px;
  border-radius: 36px;
  font-size: 48px;
  transform: rotate(8deg);
}

.unsent-message {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--canvas);
  text-align: start;
}
