import json

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from sotto.gateways.play import (
    GooglePlayClient,
    PlayPurchaseState,
    PlayUnavailableError,
    create_authorized_session,
)

PURCHASES_PATH = "/androidpublisher/v3/applications/app.sotto/purchases"
PURCHASE_PATH = f"{PURCHASES_PATH}/products/remove_ads/tokens/abc.123"
VOIDED_PATH = f"{PURCHASES_PATH}/voidedpurchases"


@pytest.fixture(scope="module")
def private_key():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def play(httpserver, private_key, tmp_path):
    service_account = {
        "client_email": "sotto@project.example",
        "private_key": private_key,
        "token_uri": httpserver.url_for("/token"),
    }
    service_account_path = tmp_path / "service-account.json"
    service_account_path.write_text(json.dumps(service_account))
    httpserver.expect_request("/token").respond_with_json(
        {"access_token": "access-token", "expires_in": 3600}
    )
    with create_authorized_session(service_account_path) as session:
        yield GooglePlayClient(session, "app.sotto", httpserver.url_for("").rstrip("/"))


@pytest.mark.parametrize(
    ("state_number", "expected_state"),
    [
        (0, PlayPurchaseState.PURCHASED),
        (1, PlayPurchaseState.CANCELED),
        (2, PlayPurchaseState.PENDING),
    ],
)
def test_purchase_is_parsed(play, httpserver, state_number, expected_state):
    httpserver.expect_request(PURCHASE_PATH, method="GET").respond_with_json(
        {
            "kind": "androidpublisher#productPurchase",
            "purchaseState": state_number,
            "acknowledgementState": 1,
            "purchaseTimeMillis": "1799536893851",
        }
    )

    purchase = play.find_purchase("remove_ads", "abc.123")

    assert (purchase.purchase_state, purchase.acknowledgement_state) == (expected_state, True)


def test_request_is_authorized_with_the_publisher_scope(play, httpserver):
    httpserver.expect_request(PURCHASE_PATH).respond_with_json({"purchaseState": 0})

    play.find_purchase("remove_ads", "abc.123")

    (token_request, _), (api_request, _) = httpserver.log
    claims = jwt.decode(token_request.form["assertion"], options={"verify_signature": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    assert api_request.headers["Authorization"] == "Bearer access-token"


@pytest.mark.parametrize("status", [400, 404, 410])
def test_rejected_token_is_not_found(play, httpserver, status):
    httpserver.expect_request(PURCHASE_PATH).respond_with_json({"error": {"code": status}}, status)

    assert play.find_purchase("remove_ads", "abc.123") is None


@pytest.mark.parametrize("status", [200, 401, 403, 429, 500, 503])
def test_response_without_a_verdict_is_retryable(play, httpserver, status):
    httpserver.expect_request(PURCHASE_PATH).respond_with_data("<html>", status)

    with pytest.raises(PlayUnavailableError):
        play.find_purchase("remove_ads", "abc.123")


def test_rejected_service_account_is_retryable(play, httpserver):
    httpserver.expect_oneshot_request("/token").respond_with_json({"error": "invalid_grant"}, 400)

    with pytest.raises(PlayUnavailableError):
        play.find_purchase("remove_ads", "abc.123")


def test_token_stays_one_path_segment(play, httpserver):
    httpserver.expect_request(f"{PURCHASE_PATH}/x?y").respond_with_json({}, 400)

    play.find_purchase("remove_ads", "abc.123/x?y")

    assert httpserver.log[-1][0].environ["RAW_URI"] == f"{PURCHASE_PATH}%2Fx%3Fy"


def test_acknowledgement_is_posted(play, httpserver):
    httpserver.expect_request(f"{PURCHASE_PATH}:acknowledge").respond_with_data(status=204)

    play.acknowledge_purchase("remove_ads", "abc.123")

    assert httpserver.log[-1][0].method == "POST"


def test_failed_acknowledgement_is_retryable(play, httpserver):
    httpserver.expect_request(f"{PURCHASE_PATH}:acknowledge").respond_with_data(status=409)

    with pytest.raises(PlayUnavailableError):
        play.acknowledge_purchase("remove_ads", "abc.123")


def test_voided_tokens_cover_every_page(play, httpserver):
    httpserver.expect_request(VOIDED_PATH, query_string="").respond_with_json(
        {"voidedPurchases": [{"purchaseToken": "a"}], "tokenPagination": {"nextPageToken": "2"}}
    )
    httpserver.expect_request(VOIDED_PATH, query_string="token=2").respond_with_json(
        {"voidedPurchases": [{"purchaseToken": "b"}]}
    )

    assert play.list_voided_tokens() == ["a", "b"]


def test_empty_voided_list_has_no_tokens(play, httpserver):
    httpserver.expect_request(VOIDED_PATH).respond_with_json({})

    assert play.list_voided_tokens() == []


def test_failed_voided_list_is_retryable(play, httpserver):
    httpserver.expect_request(VOIDED_PATH).respond_with_json({"error": {"code": 429}}, 429)

    with pytest.raises(PlayUnavailableError):
        play.list_voided_tokens()
