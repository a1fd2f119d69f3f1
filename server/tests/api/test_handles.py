from datetime import timedelta

import pytest

from sotto.services.handles import HANDLE_PATTERN, RESERVED_HANDLES
from tests.clients import (
    count_statuses,
    create_owner_client,
    get_error,
    repeat_request,
    run_concurrently,
)
from tests.factories import create_owner


@pytest.fixture
def claimant_client(app):
    return create_owner_client(app, create_owner(handle=None))


def claim_handle(client, handle):
    return client.post("/handles", json={"handle": handle})


@pytest.mark.parametrize("handle", ["sam_q", " Sam_Q ", "@sam_q"])
def test_claimed_handle_is_normalized(claimant_client, handle):
    account = claim_handle(claimant_client, handle).json

    assert (account["handle"], account["link"]) == ("sam_q", "http://localhost/sam_q")


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "sam q", "sam-q", "sám", "sam\nq", "١٢٣"])
def test_malformed_handle_is_refused(claimant_client, handle):
    assert get_error(claim_handle(claimant_client, handle)) == (422, "invalid_handle")


@pytest.mark.parametrize(
    "handle", ["SAM_Q", "admin", "sotto", "sotto_official", "messages", "privacy"]
)
def test_taken_or_reserved_handle_is_refused(owner, claimant_client, handle):
    assert get_error(claim_handle(claimant_client, handle)) == (409, "handle_taken")


def test_refused_change_keeps_the_current_handle(phone_client):
    claim_handle(phone_client, "admin")

    assert phone_client.get("/account").json["handle"] == "sam_q"


def test_every_top_level_route_is_reserved(app):
    segments = {rule.rule.split("/")[1] for rule in app.url_map.iter_rules()}

    assert set(filter(HANDLE_PATTERN.fullmatch, segments)) <= RESERVED_HANDLES


@pytest.mark.parametrize(
    ("handle", "expected"), [("Noor", True), ("Sam_Q", False), ("Help", False)]
)
def test_availability_is_reported_with_the_link(owner, claimant_client, handle, expected):
    assert claimant_client.get(f"/handles/{handle}").json == {
        "handle": handle.lower(),
        "available": expected,
        "link": f"http://localhost/{handle.lower()}",
    }


def test_own_handle_is_available(phone_client):
    assert phone_client.get("/handles/sam_q").json["available"] is True


def test_one_of_several_concurrent_claims_succeeds(app):
    clients = [create_owner_client(app, create_owner()) for _ in range(5)]

    responses = run_concurrently(5, lambda index: claim_handle(clients[index], "sam_q"))

    assert count_statuses(responses) == {200: 1, 409: 4}


def test_change_disables_the_old_link(client, phone_client):
    claim_handle(phone_client, "sam_r")

    assert get_error(client.get("/s/sam_q")) == (404, "link_not_found")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 409), (90, 200)])
def test_changed_handle_is_reserved_for_90_days(
    phone_client, claimant_client, clock, elapsed_days, expected_status
):
    claim_handle(phone_client, "sam_r")

    clock.shift(timedelta(days=elapsed_days))

    assert claim_handle(claimant_client, "sam_q").status_code == expected_status


def test_deleted_handle_is_reserved(phone_client, claimant_client):
    phone_client.delete("/account")

    assert get_error(claim_handle(claimant_client, "sam_q")) == (409, "handle_taken")


def test_same_email_reclaims_a_deleted_handle(app, owner, phone_client):
    phone_client.delete("/account")
    new_client = create_owner_client(app, create_owner(email=owner.email, handle=None))

    assert claim_handle(new_client, "sam_q").status_code == 200


def test_handle_changes_are_throttled(phone_client):
    responses = repeat_request(11, lambda index: claim_handle(phone_client, f"sam_{index}"))

    assert count_statuses(responses) == {200: 10, 429: 1}
