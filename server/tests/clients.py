from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sotto.api.sockets import socketio
from sotto.models import SessionKind
from tests.factories import create_token


class SynchronousEventPublisher:
    """Emits before the request returns, so that a test needn't wait for an event."""

    def publish_event(self, name, payload, session_ids):
        socketio.emit(name, payload, to=list(session_ids))


def create_token_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_owner_client(app, owner, kind=SessionKind.PHONE):
    return create_token_client(app, create_token(owner, kind))


def connect_socket(client):
    """Opens a socket for the session of an authenticated HTTP `client`."""
    token = client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    return socketio.test_client(client.application, auth={"token": token})


def read_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


def send_message(
    client, text="Fav movie?", *, handle="sam_q", ip_address="192.0.2.1", headers=None
):
    return client.post(
        f"/s/{handle}/messages",
        json={"text": text},
        headers=headers,
        environ_overrides={"REMOTE_ADDR": ip_address},
    )


def save_reply(client, message, text="Dune"):
    return client.post(f"/messages/{message.id}/reply", json={"text": text})


def submit_purchase(client, purchase_token):
    body = {"productId": "remove_ads", "purchaseToken": purchase_token}
    return client.post("/purchases", json=body)


def list_inbox(client, **parameters):
    return client.get("/messages", query_string=parameters).json["items"]


def list_inbox_texts(client, **parameters):
    return [item["text"] for item in list_inbox(client, **parameters)]


def get_error(response):
    return response.status_code, response.json["code"]


def run_task(app, task_name):
    app.extensions["celery"].tasks[task_name].delay()


def run_command(app, *arguments, standard_input=None):
    with app.app_context():
        return app.test_cli_runner().invoke(args=arguments, input=standard_input)


def repeat_request(request_count, send_request):
    return [send_request(index) for index in range(request_count)]


def run_concurrently(request_count, send_request):
    barrier = Barrier(request_count)

    def send_after_barrier(index):
        barrier.wait()
        return send_request(index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)
