.bubble {
  width: 87%;
  padding: 16px;
  border-radius: 24px 24px 24px 6px;
  background: var(--surface);
  color: var(--text);
}

.bubble-sent {
  align-self: flex-end;
  border-radius: 24px 24px 6px;
  background: var(--canvas);
}

.bubble-reply {
  animation: slide-in 300ms ease-out;
}

.bubble-pending {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 70%;
  background: var(--translucentSurface);
  color: var(--onBrand);
  font-weight: 600;
}

.private-link {
  margin-top: 20px;
  border-radius: 20px;
}

#conversation:has(.bubble-reply) ~ .private-link {
  display: none;
}
