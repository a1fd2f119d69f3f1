import pytest

from dev.deployment.processes import wait_until
from production_tests.faults import kill_service
from production_tests.traffic import SENDER_COUNT, SendTraffic


@pytest.fixture
def kill_worker(web_server):
    def inject_fault(traffic):
        [worker] = web_server.list_children()
        worker.kill()
        wait_until(lambda: traffic.failed_texts)

    return inject_fault


@pytest.fixture
def cut_database_connections(database_proxy):
    def inject_fault(traffic):
        with kill_service(database_proxy):
            wait_until(lambda: len(traffic.failed_texts) >= 2 * SENDER_COUNT)

    return inject_fault


@pytest.fixture(params=["kill_worker", "cut_database_connections"])
def interrupted_traffic(request, web_server, owner):
    """Traffic that was accepted before a fault, met it, and was accepted again after it."""
    traffic = SendTraffic(web_server.http_url, owner)
    with traffic.run_in_background():
        traffic.wait_for_accepted_sends(100)
        request.getfixturevalue(request.param)(traffic)
        traffic.wait_for_accepted_sends(100)
    return traffic


def test_every_accepted_send_is_stored_once(interrupted_traffic):
    accepted_texts = interrupted_traffic.accepted_texts

    assert sorted(interrupted_traffic.list_stored_texts(accepted_texts)) == sorted(accepted_texts)


def test_every_retried_send_is_stored_once(interrupted_traffic):
    failed_texts = interrupted_traffic.failed_texts

    interrupted_traffic.retry_failed_sends()

    assert sorted(interrupted_traffic.list_stored_texts(failed_texts)) == sorted(failed_texts)


def test_health_reports_an_unreachable_database(client, database_proxy):
    with kill_service(database_proxy):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.fixture
def closed_database_connections(database_proxy, phone_client):
    """Both pools hold a connection: one from the health check, and one from the sign-in."""
    database_proxy.kill()
    database_proxy.start()


def test_first_send_after_a_database_restart_succeeds(client, owner, closed_database_connections):
    assert client.send_message(owner.handle).status_code == 201


def test_first_sign_in_after_a_database_restart_succeeds(
    client, owner, closed_database_connections
):
    assert client.sign_in(owner).status_code == 200
