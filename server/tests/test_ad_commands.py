import pytest

from sotto.models import Ad
from tests.clients import run_command
from tests.factories import count_rows, list_values

OPTIONS = ["--sponsor-name=Fern", "--headline=Plants", "--target-url=https://fern.example"]


@pytest.fixture
def add_ad(app, tmp_path):
    def run_add_command(kind, file_name, *options, content=b"media"):
        media_path = tmp_path / file_name
        media_path.write_bytes(content)
        return run_command(app, "ads", "add", kind, str(media_path), *OPTIONS, *options)

    return run_add_command


def test_add_uploads_the_media(add_ad, gateways):
    add_ad("video", "fern.mp4", "--duration-seconds=15")

    (media_key,) = list_values(Ad.media_key)

    assert (gateways.storage.directory / media_key).read_bytes() == b"media"


def test_list_shows_an_added_ad(app, add_ad):
    add_ad("banner", "fern.png")

    assert "banner  Fern: Plants  https://fern.example/" in run_command(app, "ads", "list").output


def test_remove_deletes_the_ad_and_its_media(app, add_ad, gateways):
    add_ad("banner", "fern.png")

    run_command(app, "ads", "remove", list_values(Ad.id)[0])

    assert run_command(app, "ads", "list").output == "No ads.\n"
    assert list(gateways.storage.directory.rglob("*.png")) == []


@pytest.mark.parametrize(
    ("arguments", "expected_reason"),
    [
        (["video", "fern.mp4"], "--duration-seconds: required for a video"),
        (["banner", "fern.mp4"], "must be image/png or image/jpeg, got 'fern.mp4'"),
        (["banner", "fern.png", "--target-url=tel:555"], "--target-url"),
    ],
)
def test_invalid_ad_is_refused_with_a_reason(add_ad, arguments, expected_reason):
    assert expected_reason in add_ad(*arguments).output
    assert count_rows(Ad) == 0


def test_empty_media_file_is_refused(add_ad):
    assert "'fern.png' is empty." in add_ad("banner", "fern.png", content=b"").output
