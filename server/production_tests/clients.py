import secrets
from contextlib import contextmanager
from ipaddress import IPv4Network

import requests
import socketio

from dev.deployment.processes import WAIT_TIMEOUT_SECONDS
from tests.factories import PASSWORD

# The app's own timeout, so a request that hangs on a failed service fails its test.
REQUEST_TIMEOUT_SECONDS = 15

unused_ip_addresses = IPv4Network("198.18.0.0/15").hosts()


class Client(requests.Session):
    """Sends `ip_address` as the proxy would. The default is unused, so it shares no throttle."""

    def __init__(self, base_url, ip_address=None):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False
        self.ip_address = ip_address or str(next(unused_ip_addresses))
        self.headers["X-Forwarded-For"] = self.ip_address

    def request(self, method, url, **options):
        return super().request(
            method, self.base_url + url, **options | {"timeout": REQUEST_TIMEOUT_SECONDS}
        )

    def authenticate(self, authentication_response):
        self.token = authentication_response.json()["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        return self

    def sign_in(self, owner, password=PASSWORD):
        return self.post("/auth/signin", json={"email": owner.email, "password": password})

    def sign_up(self, email, mail_sink):
        self.post("/auth/code", json={"email": email}).raise_for_status()
        code = mail_sink.wait_for_code(email)
        body = {"email": email, "code": code, "password": PASSWORD, "hasAcceptedRules": True}
        return self.post("/auth/signup", json=body)

    def send_message(self, handle, text="Fav movie?", idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key}
        return self.post(f"/s/{handle}/messages", json={"text": text}, headers=headers)

    def list_messages(self):
        return self.get("/messages").json()["items"]

    def is_healthy(self):
        return self.get("/health").json().get("status") == "ok"

    @contextmanager
    def open_socket(self):
        """Yields a function that returns the next event."""
        with socketio.SimpleClient(http_session=self, reconnection=False) as socket:
            socket.connect(
                self.base_url,
                auth={"token": self.token},
                transports=["websocket"],
                wait_timeout=REQUEST_TIMEOUT_SECONDS,
            )
            yield lambda: socket.receive(WAIT_TIMEOUT_SECONDS)


def create_owner_client(base_url, owner):
    client = Client(base_url)
    return client.authenticate(client.sign_in(owner))


def generate_email():
    return f"{secrets.token_hex(6)}@example.com"
