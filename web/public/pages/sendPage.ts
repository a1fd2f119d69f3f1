import {countCharacters, MAX_MESSAGE_LENGTH} from '@sotto/lib/text';

import {getElement, isBusy, setBusy} from '../lib/dom';
import {fetchWithTimeout} from '../lib/http';
import {insertIdea} from '../lib/ideas';
import {saveSentMessage} from '../lib/sentMessages';

const SEND_FAILURE_MESSAGE =
  'We couldn’t reach Sotto. Your message is still here, so check your connection and send it again.';
const IDEA_FAILURE_MESSAGE =
  'We couldn’t get an idea. Check your connection and try again.';

/** Back can refetch the page with a new key, which would let its restored text be sent twice. */
function restoreIdempotencyKey(keyInput: HTMLInputElement): void {
  keyInput.value = history.state?.idempotencyKey ?? keyInput.value;
  history.replaceState({idempotencyKey: keyInput.value}, '');
}

export function initializeSendPage(): void {
  const form = getElement<HTMLFormElement>('#send-form');
  const textArea = getElement<HTMLTextAreaElement>('#message-text');
  const keyInput = getElement<HTMLInputElement>('[name=idempotency_key]');
  const ideaButton = getElement<HTMLButtonElement>('#idea-button');
  const sendButton = getElement('#send-button');
  const counter = getElement('#character-count');
  const errorMessage = getElement('#form-error');

  function updateCounter(): void {
    const characterCount = countCharacters(textArea.value);
    counter.textContent = `${characterCount}/${MAX_MESSAGE_LENGTH}`;
    counter.classList.toggle('is-invalid', characterCount > MAX_MESSAGE_LENGTH);
  }

  function clearError(): void {
    errorMessage.textContent = '';
  }

  function showError(button: HTMLElement, message: string): void {
    errorMessage.textContent = message;
    setBusy(button, false);
  }

  async function insertRandomIdea(): Promise<void> {
    const response = await fetchWithTimeout('/prompts/random');
    if (!response.ok) {
      showError(ideaButton, IDEA_FAILURE_MESSAGE);
      return;
    }
    const {text: idea} = await response.json();
    textArea.value = insertIdea(textArea.value, ideaButton.value, idea);
    textArea.scrollTop = textArea.scrollHeight;
    ideaButton.value = idea;
    updateCounter();
    setBusy(ideaButton, false);
  }

  /** Leaves `sendButton` busy when it navigates, because the next page can take seconds to load. */
  async function sendMessage(): Promise<void> {
    const response = await fetchWithTimeout(
      `/s/${form.dataset.handle}/messages`,
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Idempotency-Key': keyInput.value,
        },
        body: JSON.stringify({text: textArea.value}),
      },
    );
    if (response.ok) {
      const {replyToken} = await response.json();
      saveSentMessage(replyToken);
      location.assign(`/reply/${replyToken}`);
    } else if (response.status === 403 || response.status === 404) {
      // The link was paused or deleted. The form's own route renders that notice.
      form.submit();
    } else {
      const {message} = await response.json();
      showError(sendButton, message);
    }
  }

  function createRequestHandler(
    button: HTMLElement,
    sendRequest: () => Promise<void>,
    failureMessage: string,
  ): (event: Event) => Promise<void> {
    return async event => {
      event.preventDefault();
      if (isBusy(button)) {
        return;
      }
      clearError();
      setBusy(button, true);
      try {
        await sendRequest();
      } catch {
        showError(button, failureMessage);
      }
    };
  }

  form.addEventListener(
    'submit',
    createRequestHandler(sendButton, sendMessage, SEND_FAILURE_MESSAGE),
  );
  ideaButton.addEventListener(
    'click',
    createRequestHandler(ideaButton, insertRandomIdea, IDEA_FAILURE_MESSAGE),
  );
  textArea.addEventListener('input', updateCounter);
  textArea.addEventListener('input', clearError);
  // After Back, the browser restores the busy button, and the text without an input event.
  window.addEventListener('pageshow', ({persisted}) => {
    updateCounter();
    if (persisted) {
      setBusy(sendButton, false);
    }
  });
  updateCounter();
  restoreIdempotencyKey(keyInput);
}
