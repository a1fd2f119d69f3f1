.notification-banner,
.share-dialog {
  box-sizing: border-box;
  border: 0;
  background: light-dark(#fff, #303236);
  color: CanvasText;
  color-scheme: light dark;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  strong {
    display: block;
    font: 15px/20px Inter-SemiBold;
  }
}

.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 22px;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  text-align: left;
  cursor: pointer;
  animation: show-notification 4s both;
}

@keyframes show-notification {
  0%,
  100% {
    translate: 0 -150%;
  }

  5%,
  95% {
    translate: 0;
    visibility: visible;
  }

  100% {
    visibility: hidden;
  }
}

.share-dialog {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 16px;
  border-radius: 28px 28px 0 0;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 20px 12px;
  }

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 16px;
  }

  img {
    border-radius: 8px;
  }

  :is(a, button) {
    padding: 12px;
    border: 0;
    border-radius: 999px;
    background: rgb(128 128 128 / 20%);
    color: inherit;
    font: 15px/20px Inter-SemiBold;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
}
