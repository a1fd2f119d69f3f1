"""A network has MAX_MESSAGES_PER_WINDOW slots for each owner, and a send takes one for an hour.

Each slot is a row with a hash of its own, so the rows don't show which sends shared a network.
"""

import hashlib
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from sotto.models import SenderQuota, db
from sotto.services.hashing import compute_keyed_hash

MAX_MESSAGES_PER_WINDOW = 10
SENDER_LIMIT_WINDOW = timedelta(hours=1)
IPV6_PREFIX_LENGTH = 64

# Returns no row if the slot has one, so exactly one of several concurrent requests takes it.
# DO UPDATE would lock that row, and its `xmax` would link it to the sender's next message.
TAKE_SLOT = (
    insert(SenderQuota)
    .values(
        sender_ip_hash=bindparam("slot_hash"),
        owner_id=bindparam("recipient_id"),
        sent_at=bindparam("send_time"),
    )
    .on_conflict_do_nothing()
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
    """Yields parameters for TAKE_SLOT. If none of them takes a slot, the limit is reached."""
    now = datetime.now(UTC)
    slot_hashes = _compute_slot_hashes(owner_id, ip_address)
    slot_parameters: list[dict[str, object]] = [
        {"slot_hash": slot_hash, "recipient_id": owner_id, "send_time": now}
        for slot_hash in slot_hashes
    ]
    yield from slot_parameters
    # Every slot has a row, but some may have expired since the last purge.
    _delete_expired_slots(slot_hashes, now)
    yield from slot_parameters


def _compute_slot_hashes(owner_id: str, ip_address: str) -> list[bytes]:
    network_hash = compute_keyed_hash("sender-ip", owner_id, get_network_id(ip_address))
    return [
        hashlib.sha256(network_hash + str(slot_index).encode()).digest()
        for slot_index in range(MAX_MESSAGES_PER_WINDOW)
    ]


def _delete_expired_slots(slot_hashes: list[bytes], now: datetime) -> None:
    db.session.execute(
        delete(SenderQuota).where(
            SenderQuota.sender_ip_hash.in_(slot_hashes),
            SenderQuota.sent_at <= now - SENDER_LIMIT_WINDOW,
        )
    )
    db.session.commit()
