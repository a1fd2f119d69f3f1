from dataclasses import replace
from unittest.mock import patch

from sotto.gateways.play import PlayPurchaseState, PlayUnavailableError
from sotto.models import Purchase
from tests.clients import (
    count_statuses,
    create_owner_client,
    get_error,
    repeat_request,
    run_concurrently,
    run_task,
    submit_purchase,
)
from tests.factories import count_rows, create_owner


def has_removed_ads(client):
    return client.get("/account").json["adsRemoved"]


def submit_during_play_outage(gateways, client):
    with patch.object(gateways.play, "find_purchase", side_effect=PlayUnavailableError):
        return submit_purchase(client, "completed-1")


def test_completed_purchase_removes_ads(phone_client):
    result = submit_purchase(phone_client, "completed-1").json

    assert (result["state"], result["account"]["adsRemoved"]) == ("completed", True)


def test_restored_purchase_is_acknowledged_once(phone_client, gateways):
    submit_purchase(phone_client, "completed-1")

    response = submit_purchase(phone_client, "completed-1")

    assert response.json["state"] == "completed"
    assert gateways.play.acknowledged_tokens == ["completed-1"]


def test_pending_purchase_is_not_granted(phone_client, gateways):
    result = submit_purchase(phone_client, "pending-1").json

    assert (result["state"], result["account"]["adsRemoved"]) == ("pending", False)
    assert gateways.play.acknowledged_tokens == []


def test_unknown_token_is_refused(phone_client):
    assert get_error(submit_purchase(phone_client, "unknown")) == (422, "purchase_refused")
    assert count_rows(Purchase) == 0


def test_verifications_are_throttled(phone_client):
    responses = repeat_request(31, lambda _: submit_purchase(phone_client, "unknown"))

    assert count_statuses(responses) == {422: 30, 429: 1}


def test_server_without_play_settings_refuses_purchases(app, gateways, phone_client):
    app.extensions["gateways"] = replace(gateways, play=None)

    assert get_error(submit_purchase(phone_client, "completed-1")) == (422, "purchases_unavailable")


def test_token_serves_one_account_under_concurrent_requests(app):
    responses = run_concurrently(
        4, lambda _: submit_purchase(create_owner_client(app, create_owner()), "completed-1")
    )

    assert count_statuses(responses) == {200: 1, 409: 3}


def test_token_is_restored_after_its_account_is_deleted(app, phone_client):
    submit_purchase(phone_client, "completed-1")
    phone_client.delete("/account")
    new_client = create_owner_client(app, create_owner())

    submit_purchase(new_client, "completed-1")

    assert has_removed_ads(new_client)


def test_play_outage_is_reported(gateways, phone_client):
    response = submit_during_play_outage(gateways, phone_client)

    assert get_error(response) == (503, "store_unreachable")


def test_task_completes_a_purchase_made_during_a_play_outage(app, gateways, phone_client):
    submit_during_play_outage(gateways, phone_client)

    run_task(app, "reconcile_purchases")

    assert has_removed_ads(phone_client)


def test_task_completes_a_paid_pending_purchase(app, gateways, phone_client):
    submit_purchase(phone_client, "pending-1")
    gateways.play.states_by_prefix["pending"] = PlayPurchaseState.PURCHASED

    run_task(app, "reconcile_purchases")

    assert has_removed_ads(phone_client)
    assert gateways.play.acknowledged_tokens == ["pending-1"]


def test_task_deletes_a_canceled_pending_purchase(app, gateways, phone_client):
    submit_purchase(phone_client, "pending-1")
    gateways.play.states_by_prefix["pending"] = PlayPurchaseState.CANCELED

    run_task(app, "reconcile_purchases")

    assert count_rows(Purchase) == 0


def test_refund_revokes_the_purchase(app, gateways, phone_client):
    submit_purchase(phone_client, "completed-1")
    gateways.play.voided_tokens.append("completed-1")

    run_task(app, "reconcile_purchases")

    assert not has_removed_ads(phone_client)


def test_refunded_purchase_cannot_be_restored(app, gateways, phone_client):
    submit_purchase(phone_client, "completed-1")
    gateways.play.voided_tokens.append("completed-1")

    run_task(app, "reconcile_purchases")

    assert get_error(submit_purchase(phone_client, "completed-1")) == (422, "purchase_refused")


def test_refund_keeps_another_completed_purchase(app, gateways, phone_client):
    submit_purchase(phone_client, "completed-1")
    submit_purchase(phone_client, "completed-2")
    gateways.play.voided_tokens.append("completed-1")

    run_task(app, "reconcile_purchases")

    assert has_removed_ads(phone_client)
