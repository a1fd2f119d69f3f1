from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import requests
from sqlalchemy import select

from dev.deployment.processes import wait_until
from production_tests.clients import Client
from sotto.models import Message
from tests.factories import Session

SENDER_COUNT = 16
MAX_SENDS_PER_SENDER = 1000
FAILURE_DELAY_SECONDS = 0.1


class SendTraffic:
    """Sends distinct texts to one owner, and records the outcome of each."""

    def __init__(self, base_url, owner):
        self._base_url = base_url
        self._owner = owner
        self._stop_event = Event()
        self.accepted_texts = []
        self.failed_texts = []

    @contextmanager
    def run_in_background(self):
        with ThreadPoolExecutor(SENDER_COUNT) as executor:
            results = executor.map(self._send_until_stopped, range(SENDER_COUNT))
            try:
                yield
            finally:
                self._stop_event.set()
            list(results)

    def wait_for_accepted_sends(self, send_count):
        expected_count = len(self.accepted_texts) + send_count
        wait_until(lambda: len(self.accepted_texts) >= expected_count)

    def retry_failed_sends(self):
        for text in self.failed_texts:
            wait_until(lambda text=text: self._send_text(text))

    def list_stored_texts(self, texts):
        with Session() as session:
            return session.scalars(
                select(Message.text)
                .filter_by(owner_id=self._owner.id)
                .where(Message.text.in_(texts))
            ).all()

    def _send_until_stopped(self, sender_index):
        for send_index in range(MAX_SENDS_PER_SENDER):
            text = f"Question {send_index} from sender {sender_index}"
            if self._send_text(text):
                self.accepted_texts.append(text)
            else:
                self.failed_texts.append(text)
                self._stop_event.wait(FAILURE_DELAY_SECONDS)
            if self._stop_event.is_set():
                return

    def _send_text(self, text):
        """Returns whether the server answered 201."""
        try:
            with Client(self._base_url) as client:
                response = client.send_message(self._owner.handle, text, idempotency_key=text)
        except requests.RequestException:
            return False
        return response.status_code == 201
