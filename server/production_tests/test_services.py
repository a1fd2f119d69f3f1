from datetime import UTC, datetime, timedelta

import pytest

from dev.deployment.processes import wait_until
from dev.deployment.release import Release
from production_tests.clients import Client, create_owner_client, generate_email
from sotto.config import REPOSITORY_DIRECTORY
from sotto.models import SenderQuota
from tests.clients import count_statuses, run_concurrently
from tests.factories import count_rows, insert_row, list_values

BANNER_PATH = REPOSITORY_DIRECTORY / "dev" / "ads" / "banner.png"


def test_new_deployment_is_healthy(client):
    assert client.get("/health").json() == {
        "status": "ok",
        "database": "ok",
        "redis": "ok",
        "purgeTask": "ok",
    }


def test_server_without_a_required_setting_exits_and_names_it(release):
    incomplete_release = Release(release.directory, release.environment | {"SECRET_KEY": ""})

    with pytest.raises(ChildProcessError, match="secret_key"):
        incomplete_release.create_web_server(worker_count=1).run()


def test_send_to_one_server_reaches_a_socket_on_another(new_web_server, client, owner):
    phone_client = create_owner_client(new_web_server.http_url, owner)

    with phone_client.open_socket() as receive_event:
        client.send_message(owner.handle)
        event = receive_event()

    assert event == ["message:created", {"messageId": phone_client.list_messages()[0]["id"]}]


def test_servers_share_the_throttle_of_wrong_passwords(web_server, second_web_server, owner):
    clients = [Client(server.http_url) for server in [web_server, second_web_server] * 15]

    responses = run_concurrently(30, lambda index: clients[index].sign_in(owner, "wrong"))

    assert count_statuses(responses) == {422: 10, 429: 20}


def test_servers_share_the_sender_limit(web_server, second_web_server, owner):
    clients = [Client(web_server.http_url), Client(second_web_server.http_url)]
    clients[1].headers = clients[0].headers

    responses = run_concurrently(30, lambda index: clients[index % 2].send_message(owner.handle))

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
    insert_row(SenderQuota(sender_ip_hash=b"old", owner_id=owner.id, send_times=[send_time]))

    with release.create_celery_process("beat", "--schedule=second-schedule"):
        wait_until(lambda: b"old" not in list_values(SenderQuota.sender_ip_hash))

    assert count_rows(SenderQuota, SenderQuota.owner_id == owner.id) == 1
