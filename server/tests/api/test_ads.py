from dataclasses import replace
from datetime import timedelta

import pytest

from sotto.models import AdKind, User
from tests.clients import count_statuses, create_owner_client, get_error, run_concurrently
from tests.factories import create_ad, create_owner, list_values, update_row

VIDEO_DURATION = timedelta(seconds=15)


def start_reward(client, kind=AdKind.VIDEO):
    return client.post("/ads/rewards", json={"adId": create_ad(kind).id})


def redeem_reward(client, reward):
    return client.post("/ads/rewards/redeem", json=reward)


@pytest.mark.parametrize("kind", AdKind)
def test_ad_of_the_requested_kind_is_served(phone_client, kind):
    ads = {AdKind.BANNER: create_ad(AdKind.BANNER), AdKind.VIDEO: create_ad(AdKind.VIDEO)}

    ad = phone_client.get(f"/ads/{kind}").json["ad"]

    assert ad["id"] == ads[kind].id
    assert ad["mediaUrl"].endswith(ads[kind].media_key)


def test_empty_inventory_serves_no_ad(phone_client):
    assert phone_client.get("/ads/banner").json == {"ad": None}


@pytest.mark.parametrize("kind", AdKind)
def test_buyer_gets_no_ad(owner, phone_client, kind):
    create_ad(kind)
    update_row(owner, ads_removed=True)

    assert phone_client.get(f"/ads/{kind}").json == {"ad": None}


def test_server_without_storage_serves_no_ad(app, gateways, phone_client):
    create_ad(AdKind.BANNER)
    app.extensions["gateways"] = replace(gateways, storage=None)

    assert phone_client.get("/ads/banner").json == {"ad": None}


def test_finished_video_adds_a_freeze(phone_client, clock):
    reward = start_reward(phone_client).json

    clock.shift(VIDEO_DURATION)

    assert redeem_reward(phone_client, reward).json["streakFreezes"] == 1


def test_unfinished_video_adds_no_freeze(phone_client):
    reward = start_reward(phone_client).json

    assert get_error(redeem_reward(phone_client, reward)) == (422, "video_unfinished")
    assert list_values(User.streak_freezes) == [0]


def test_reward_works_once_under_concurrent_requests(app, owner, phone_client, clock):
    reward = start_reward(phone_client).json
    clock.shift(VIDEO_DURATION)

    responses = run_concurrently(
        4, lambda _: redeem_reward(create_owner_client(app, owner), reward)
    )

    assert count_statuses(responses) == {200: 1, 422: 3}
    assert list_values(User.streak_freezes) == [1]


def test_new_reward_cancels_the_previous_one(phone_client, clock):
    previous_reward = start_reward(phone_client).json
    start_reward(phone_client)

    clock.shift(VIDEO_DURATION)

    assert get_error(redeem_reward(phone_client, previous_reward)) == (422, "invalid_reward")


def test_reward_expires(phone_client, clock):
    reward = start_reward(phone_client).json

    clock.shift(timedelta(hours=2))

    assert get_error(redeem_reward(phone_client, reward)) == (422, "invalid_reward")


def test_reward_belongs_to_one_owner(app, phone_client, clock):
    reward = start_reward(create_owner_client(app, create_owner())).json

    clock.shift(VIDEO_DURATION)

    assert get_error(redeem_reward(phone_client, reward)) == (422, "invalid_reward")


def test_two_freezes_allow_no_reward(owner, phone_client):
    update_row(owner, streak_freezes=2)

    assert get_error(start_reward(phone_client)) == (409, "freezes_full")


def test_banner_gives_no_reward(phone_client):
    assert get_error(start_reward(phone_client, AdKind.BANNER)) == (404, "ad_not_found")
