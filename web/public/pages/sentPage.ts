import {getElement} from '../lib/dom';
import {fetchResource} from '../lib/http';
import {
  listSentMessages,
  removeSentMessage,
  type SentMessage,
} from '../lib/sentMessages';

/** Shows the children of `parent` whose `data-state` is `state`, and hides those with another. */
function showState(parent: HTMLElement, state: string): void {
  parent
    .querySelectorAll<HTMLElement>(':scope > [data-state]')
    .forEach(element => {
      element.hidden = element.dataset.state !== state;
    });
}

function updateListState(): void {
  const isEmpty = getElement('#sent-list').childElementCount === 0;
  showState(getElement('main'), isEmpty ? 'empty' : 'list');
}

async function loadRow(row: HTMLElement, replyToken: string): Promise<void> {
  const preview = getElement('.sent-preview', row);
  try {
    const response = await fetchResource(`/r/${replyToken}`);
    if (!response) {
      showState(preview, 'deleted');
      return;
    }
    const {message, reply} = await response.json();
    getElement('[data-state=loaded]', preview).textContent = message;
    showState(preview, 'loaded');
    showState(getElement('.sent-details', row), reply ? 'replied' : 'pending');
    row.classList.toggle('is-replied', reply !== null);
  } catch {
    showState(preview, 'failed');
    getElement('#connection-status').hidden = false;
  }
}

function confirmRemoval(dialogSelector: string, rows: HTMLElement[]): void {
  const dialog = getElement<HTMLDialogElement>(dialogSelector);
  getElement('.button-danger', dialog).onclick = () => {
    for (const row of rows) {
      removeSentMessage(row.dataset.replyToken ?? '');
      row.remove();
    }
    updateListState();
  };
  dialog.showModal();
}

function createRow({replyToken, sentAt}: SentMessage): HTMLElement {
  const template = getElement<HTMLTemplateElement>('#sent-row');
  const row = getElement('li', document.importNode(template.content, true));

  row.dataset.replyToken = replyToken;
  getElement<HTMLAnchorElement>('a', row).href = `/reply/${replyToken}`;
  getElement('.sent-date', row).textContent = new Date(
    sentAt,
  ).toLocaleDateString('en', {month: 'short', day: 'numeric'});
  getElement('button', row).addEventListener('click', () =>
    confirmRemoval('#forget-dialog', [row]),
  );
  loadRow(row, replyToken);
  return row;
}

function renderList(): void {
  const sentMessages = listSentMessages();
  if (!sentMessages) {
    showState(getElement('main'), 'unavailable');
    return;
  }
  getElement('#connection-status').hidden = true;
  getElement('#sent-list').replaceChildren(...sentMessages.map(createRow));
  updateListState();
}

export function initializeSentPage(): void {
  getElement('#retry-button').addEventListener('click', renderList);
  getElement('#forget-all-button').addEventListener('click', () =>
    confirmRemoval('#forget-all-dialog', [
      ...getElement('#sent-list').querySelectorAll('li'),
    ]),
  );
  // Fires on load, and again when Back restores the page from the browser's cache.
  window.addEventListener('pageshow', renderList);
}
