from functools import partial
from unittest.mock import Mock

import pytest

from sotto.gateways.storage import S3Storage, create_s3_client

OBJECT_PATH = "/creatives/ads/fern.png"


@pytest.fixture
def storage(httpserver):
    httpserver.expect_request(OBJECT_PATH).respond_with_data()
    create_client = partial(
        create_s3_client,
        endpoint_url=httpserver.url_for("/"),
        region="us-east-1",
        access_key_id="access-key",
        secret_access_key="secret-key",
    )
    return S3Storage(create_client, "creatives")


def test_upload_puts_the_file_with_its_content_type(storage, httpserver, tmp_path):
    media_path = tmp_path / "fern.png"
    media_path.write_bytes(b"media")

    storage.upload_object("ads/fern.png", media_path, "image/png")

    ((request, _),) = httpserver.log
    assert (request.method, request.content_type, request.data) == ("PUT", "image/png", b"media")


def test_delete_removes_the_object(storage, httpserver):
    storage.delete_object("ads/fern.png")

    ((request, _),) = httpserver.log
    assert (request.method, request.path) == ("DELETE", OBJECT_PATH)


def test_download_url_is_presigned(storage, httpserver):
    url = storage.create_download_url("ads/fern.png")

    assert url.startswith(httpserver.url_for(OBJECT_PATH))
    assert "X-Amz-Signature=" in url


def test_unused_storage_creates_no_client():
    create_client = Mock()

    S3Storage(create_client, "creatives")

    create_client.assert_not_called()
