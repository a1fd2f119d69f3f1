import {getElement, isBusy, setBusy} from '../lib/dom';

export function initializeDeletionPage(): void {
  const submitButton = getElement('form button');

  getElement('form').addEventListener('submit', event => {
    if (isBusy(submitButton)) {
      event.preventDefault();
    }
    setBusy(submitButton, true);
  });
  window.addEventListener('pageshow', () => setBusy(submitButton, false));
}
