import re
import secrets
import socket

import pytest
from redis import Redis
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.deployment.processes import LOOPBACK_HOST, wait_until
from production_tests.clients import generate_email
from production_tests.faults import kill_service, rename_table
from production_tests.services import REFUSED_RECIPIENT
from tests.factories import PASSWORD, dump_tables

MESSAGE_TEXT = "What is your favorite movie?"
REPLY_TEXT = "Dune, both parts"
USER_AGENT = "SenderBrowser/1.0"


def send_malformed_request(port, path):
    with socket.create_connection((LOOPBACK_HOST, port)) as connection:
        connection.sendall(f"GET {path}\r\n\r\n".encode())
        assert b" 400 " in connection.recv(1024)


def read_logs(release):
    return "".join(path.read_text() for path in release.directory.glob("*.log"))


@pytest.fixture
def flow_values(client, tls_client, mail_sink):
    """Runs the main flow, and returns the values in it that must stay private."""
    email = generate_email()
    handle = secrets.token_hex(6)
    client.headers["User-Agent"] = tls_client.headers["User-Agent"] = USER_AGENT
    tls_client.authenticate(tls_client.sign_up(email, mail_sink))
    tls_client.post("/handles", json={"handle": handle})
    with tls_client.open_socket() as receive_event:
        reply_token = client.send_message(handle, MESSAGE_TEXT).json()["replyToken"]
        message_id = receive_event()[1]["messageId"]
    tls_client.post(f"/messages/{message_id}/reply", json={"text": REPLY_TEXT})
    assert REPLY_TEXT in tls_client.get(f"/reply/{reply_token}").text
    return {"email": email, "handle": handle, "reply_token": reply_token, "token": tls_client.token}


@pytest.fixture
def logs_after_errors(flow_values, client, tls_client, web_server, database_proxy, release):
    handle = flow_values["handle"]
    reply_path = f"/reply/{flow_values['reply_token']}"
    with rename_table("messages"):
        assert client.send_message(handle, MESSAGE_TEXT).status_code == 500
        assert tls_client.get(reply_path).status_code == 500
    with (
        kill_service(database_proxy),
        pytest.raises(SocketConnectionError),
        tls_client.open_socket(),
    ):
        pass
    send_malformed_request(web_server.port, reply_path)
    with kill_service(web_server):
        assert tls_client.get(reply_path).status_code == 502
    return read_logs(release)


def test_logs_hold_errors_but_no_private_value(logs_after_errors, flow_values, client):
    private_values = [
        *flow_values.values(),
        client.ip_address,
        LOOPBACK_HOST,
        MESSAGE_TEXT,
        PASSWORD,
        REPLY_TEXT,
        USER_AGENT,
    ]

    assert "GET /reply/<reply_token> failed" in logs_after_errors
    assert re.findall("|".join(map(re.escape, private_values)), logs_after_errors) == []


def test_logs_hold_a_failed_mail_but_not_its_recipient(release, celery_client):
    # The worker logs a failure only when the task has no retry left.
    celery_client.send_task("send_mail", (REFUSED_RECIPIENT, "Subject", "Body"), retries=100)
    wait_until(lambda: "SMTPDataError" in read_logs(release))

    assert REFUSED_RECIPIENT not in read_logs(release)


def test_database_holds_no_ip_address(flow_values, client):
    database_dump = repr(dump_tables())

    assert MESSAGE_TEXT in database_dump
    assert client.ip_address not in database_dump


def test_redis_holds_no_ip_address(flow_values, client, redis_server):
    with Redis(LOOPBACK_HOST, redis_server.port) as redis:
        redis.config_set("rdbcompression", "no")
        redis_dump = repr({key: redis.dump(key) for key in redis.scan_iter()})

    assert "LIMITS:" in redis_dump
    assert client.ip_address not in redis_dump
