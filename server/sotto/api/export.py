from collections.abc import Iterator
from datetime import UTC, datetime

from sotto.api.messages import Message
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import Schema
from sotto.models import User
from sotto.services import filters, inbox


class AccountExport(Schema):
    exported_at: datetime
    profile: Account
    filter_terms: list[str]
    # Must stay last: `stream_export` writes into this array.
    messages: list[Message]


def stream_export(owner: User) -> Iterator[str]:
    """Yields an AccountExport as JSON, holding one batch of messages in memory at a time."""
    envelope = AccountExport(
        exported_at=datetime.now(UTC),
        profile=Account.from_owner(owner),
        filter_terms=[filter_term.term for filter_term in filters.list_terms(owner)],
        messages=[],
    )
    closing_brackets = "]}"
    yield envelope.model_dump_json(by_alias=True).removesuffix(closing_brackets)
    separator = ""
    for batch in inbox.iterate_message_batches(owner):
        yield separator + ",".join(
            Message.model_validate(message).model_dump_json(by_alias=True) for message in batch
        )
        separator = ","
    yield closing_brackets
