from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from sotto.models import SenderQuota
from sotto.services.hashing import compute_keyed_hash

MAX_MESSAGES_PER_WINDOW = 10
SENDER_LIMIT_WINDOW = timedelta(hours=1)
IPV6_PREFIX_LENGTH = 64

INSERT_QUOTA = insert(SenderQuota).values(
    sender_ip_hash=bindparam("quota_key"),
    owner_id=bindparam("recipient_id"),
    created_at=bindparam("send_time"),
    send_times=bindparam("new_send_times"),
)
# PostgreSQL arrays start at 1, and a subscript past the end is NULL.
OLDEST_COUNTED_SEND = SenderQuota.send_times[MAX_MESSAGES_PER_WINDOW]
# The upsert locks the sender's row, so concurrent requests can't exceed the limit.
# It returns no row for a sender who has reached the limit.
RECORD_SEND = INSERT_QUOTA.on_conflict_do_update(
    index_elements=[SenderQuota.sender_ip_hash],
    set_={
        "send_times": INSERT_QUOTA.excluded.send_times
        + SenderQuota.send_times[1 : MAX_MESSAGES_PER_WINDOW - 1]
    },
    where=OLDEST_COUNTED_SEND.is_(None) | (bindparam("window_start") >= OLDEST_COUNTED_SEND),
).returning(SenderQuota.owner_id)


def get_network_id(ip_address: str) -> str:
    """Returns the /64 of an IPv6 address, since one subscriber controls all of it."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def create_quota_parameters(owner_id: str, ip_address: str) -> dict[str, object]:
    """Returns the parameters of RECORD_SEND."""
    now = datetime.now(UTC)
    return {
        "quota_key": compute_keyed_hash("sender-ip", owner_id, get_network_id(ip_address)),
        "recipient_id": owner_id,
        "send_time": now,
        "new_send_times": [now],
        "window_start": now - SENDER_LIMIT_WINDOW,
    }
