"""A network has MAX_MESSAGES_PER_WINDOW slots for each owner, and a send takes one for an hour.

Each slot is a row with a hash of its own, so the rows don't show which sends shared a network.
"""

import hashlib
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from sotto.models import SenderQuota
from sotto.services.hashing import compute_keyed_hash

MAX_MESSAGES_PER_WINDOW = 10
SENDER_LIMIT_WINDOW = timedelta(hours=1)
IPV6_PREFIX_LENGTH = 64

IS_SLOT_TAKEN = SenderQuota.sent_at > bindparam("window_start")
# Returns no row if the slot is taken. NOT EXISTS skips such a slot without writing a row lock,
# and the conflict clause lets exactly one of several concurrent requests take a free one.
TAKE_SLOT = (
    insert(SenderQuota)
    .from_select(
        [SenderQuota.sender_ip_hash, SenderQuota.owner_id, SenderQuota.sent_at],
        select(bindparam("slot_hash"), bindparam("recipient_id"), bindparam("send_time")).where(
            ~exists().where(SenderQuota.sender_ip_hash == bindparam("slot_hash"), IS_SLOT_TAKEN)
        ),
    )
    .on_conflict_do_update(
        index_elements=[SenderQuota.sender_ip_hash],
        set_={"sent_at": bindparam("send_time")},
        where=~IS_SLOT_TAKEN,
    )
    .returning(SenderQuota.owner_id)
)


def get_network_id(ip_address: str) -> str:
    """Returns the /64 of an IPv6 address, since one subscriber controls all of it."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def iterate_slot_parameters(owner_id: str, ip_address: str) -> Iterator[dict[str, object]]:
    """Yields the parameters of TAKE_SLOT for each slot of the network of `ip_address`."""
    now = datetime.now(UTC)
    network_hash = compute_keyed_hash("sender-ip", owner_id, get_network_id(ip_address))
    for slot_index in range(MAX_MESSAGES_PER_WINDOW):
        yield {
            "slot_hash": hashlib.sha256(network_hash + str(slot_index).encode()).digest(),
            "recipient_id": owner_id,
            "send_time": now,
            "window_start": now - SENDER_LIMIT_WINDOW,
        }
