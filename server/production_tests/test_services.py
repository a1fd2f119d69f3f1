from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dev.deployment.processes import wait_until
from production_tests.clients import Client, create_owner_client, generate_email
from sotto.config import REPOSITORY_DIRECTORY
from sotto.models import SenderQuota
from tests.clients import count_statuses, run_concurrently
from tests.factories import count_rows, insert_row, list_values

BANNER_PATH = REPOSITORY_DIRECTORY / "dev" / "ads" / "banner.png"


@pytest.fixture(scope="module")
def server_urls(release):
    """Two new servers: after another module's Redis outage, `web_server` may not be using Redis."""
    with (
        release.create_web_server(worker_count=1) as first_server,
        release.create_web_server(worker_count=1) as second_server,
    ):
        wait_until(Client(first_server.http_url).is_healthy)
        wait_until(Client(second_server.http_url).is_healthy)
        yield first_server.http_url, second_server.http_url


def test_health_reports_each_dependency(client):
    assert client.get("/health").json() == {
        "status": "ok",
        "database": "ok",
        "redis": "ok",
        "purgeTask": "ok",
    }


def test_server_without_a_required_setting_exits_and_names_it(release):
    incomplete_release = replace(release, environment=release.environment | {"SECRET_KEY": ""})

    with pytest.raises(ChildProcessError, match="secret_key"):
        incomplete_release.create_web_server(worker_count=1).run_to_completion()


def test_send_to_one_server_reaches_a_socket_on_another(server_urls, owner):
    phone_client = create_owner_client(server_urls[0], owner)

    with phone_client.open_socket() as receive_event:
        Client(server_urls[1]).send_message(owner.handle)
        event = receive_event()

    assert event == ["message:created", {"messageId": phone_client.list_messages()[0]["id"]}]


def test_servers_share_the_throttle_of_wrong_passwords(server_urls, owner):
    clients = [Client(url) for url in server_urls * 15]

    responses = run_concurrently(30, lambda index: clients[index].sign_in(owner, "wrong"))

    assert count_statuses(responses) == {422: 10, 429: 20}


def test_servers_share_the_sender_limit(server_urls, owner):
    clients = [Client(url, ip_address="192.0.2.1") for url in server_urls * 15]

    responses = run_concurrently(30, lambda index: clients[index].send_message(owner.handle))

    assert count_statuses(responses) == {201: 10, 429: 20}


def test_mailed_code_completes_a_sign_up(client, mail_sink):
    assert client.sign_up(generate_email(), mail_sink).status_code == 201


def test_uploaded_creative_is_served_from_object_storage(release, phone_client):
    details = ["--sponsor-name=Fern", "--headline=Plants", "--target-url=https://fern.example"]
    release.run_flask_command("ads", "add", "banner", str(BANNER_PATH), *details)

    media_url = phone_client.get("/ads/banner").json()["ad"]["mediaUrl"]

    assert Client(media_url).get("").content == BANNER_PATH.read_bytes()


def test_beat_purges_only_old_sender_hashes(release, client, owner):
    client.send_message(owner.handle)
    send_time = datetime.now(UTC) - timedelta(hours=2)
    insert_row(SenderQuota(sender_ip_hash=b"old", owner_id=owner.id, sent_at=send_time))

    with release.create_celery_process("beat", "--schedule=second-schedule"):
        wait_until(lambda: b"old" not in list_values(SenderQuota.sender_ip_hash))

    assert count_rows(SenderQuota, SenderQuota.owner_id == owner.id) == 1
