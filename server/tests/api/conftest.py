import pytest

from sotto.models import AdKind
from tests.auth_flows import create_pairing_code, redeem_pairing_code, request_code
from tests.clients import list_inbox, send_message, submit_purchase
from tests.factories import create_ad, create_filter_term


@pytest.fixture
def resource_ids(client, owner, phone_client):
    """Gives `owner` a row in every table, with messages that `client` sent."""
    send_message(client)
    reported_id = list_inbox(phone_client)[0]["id"]
    phone_client.post(f"/messages/{reported_id}/report", json={"reason": "spam"})
    send_message(client, "Confidential question")
    message_id = list_inbox(phone_client)[0]["id"]
    phone_client.post(f"/messages/{message_id}/reply", json={"text": "Confidential reply"})
    phone_client.post(f"/messages/{message_id}/block")

    ad = create_ad(AdKind.VIDEO)
    reward = phone_client.post("/ads/rewards", json={"adId": ad.id}).json
    submit_purchase(phone_client, "pending-1")
    redeem_pairing_code(client, create_pairing_code(phone_client))
    request_code(client, owner.email)
    return {
        "account": owner.id,
        "ads": ad.id,
        "filter-terms": create_filter_term(owner, "Confidential term").id,
        "handles": owner.handle,
        "messages": message_id,
        "pair": phone_client.get("/pair/sessions").json["items"][0]["id"],
        "rewards": reward["rewardToken"],
    }
