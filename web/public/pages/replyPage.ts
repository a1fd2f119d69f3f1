import {getElement} from '../lib/dom';
import {fetchResource} from '../lib/http';
import {hasSentMessage} from '../lib/sentMessages';

const POLL_INTERVAL_MS = 3000;
const TOAST_DURATION_MS = 2500;

function startPolling(replyToken: string): void {
  const container = getElement('#conversation');
  const connectionStatus = getElement('#connection-status');

  async function refreshConversation(): Promise<void> {
    const response = await fetchResource(`/reply/${replyToken}/conversation`);
    if (!response) {
      location.reload();
      return;
    }
    const fragment = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    const conversation = getElement('.conversation', fragment);
    if (!conversation.isEqualNode(container.firstElementChild)) {
      container.replaceChildren(conversation);
    }
  }

  async function pollConversation(): Promise<void> {
    if (!document.hidden) {
      try {
        await refreshConversation();
        connectionStatus.hidden = true;
      } catch {
        connectionStatus.hidden = false;
      }
    }
    setTimeout(pollConversation, POLL_INTERVAL_MS);
  }

  setTimeout(pollConversation, POLL_INTERVAL_MS);
}

async function copyPrivateLink(): Promise<void> {
  const linkInput = getElement<HTMLInputElement>('#private-link');
  const toast = getElement('#toast');
  try {
    await navigator.clipboard.writeText(linkInput.value);
    toast.textContent = 'Link copied';
    setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
  } catch {
    // In-app browsers often deny clipboard access.
    getElement('#manual-copy').hidden = false;
    linkInput.select();
  }
}

export function initializeReplyPage(): void {
  const {replyToken = ''} = getElement('#conversation').dataset;
  const copyButton = getElement('#copy-button');
  const isSaved = hasSentMessage(replyToken);

  getElement('#saved-hint').hidden = !isSaved;
  getElement('#unsaved-hint').hidden = isSaved;
  copyButton.hidden = false;
  copyButton.addEventListener('click', copyPrivateLink);
  startPolling(replyToken);
}
