import re

from tests.clients import count_statuses, repeat_request


def test_send_page_is_compressed(tls_client, owner):
    response = tls_client.get(f"/{owner.handle}")

    assert response.headers["Content-Encoding"] == "gzip"
    assert f"@{owner.handle}" in response.text


def test_response_requires_https_for_later_requests(tls_client):
    assert "max-age=" in tls_client.get("/").headers["Strict-Transport-Security"]


def test_static_file_is_compressed_and_immutable(tls_client):
    script_path = re.search(r"/static/\S+\.js", tls_client.get("/").text)[0]

    response = tls_client.get(script_path, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert "immutable" in response.headers["Cache-Control"]


def test_socket_receives_events(tls_client, client, owner):
    tls_client.authenticate(tls_client.sign_in(owner))

    with tls_client.open_socket() as receive_event:
        client.send_message(owner.handle)

        assert receive_event()[0] == "message:created"


def test_forged_forwarded_for_header_is_ignored(tls_client, owner):
    def send_with_forged_address(index):
        tls_client.headers["X-Forwarded-For"] = f"192.0.2.{index}"
        return tls_client.send_message(owner.handle)

    assert count_statuses(repeat_request(11, send_with_forged_address)) == {201: 10, 429: 1}
