"""Creates and reads rows on connections of its own, as another process would."""

import secrets

from argon2 import PasswordHasher
from argon2.profiles import CHEAPEST
from sqlalchemy import func, select
from sqlalchemy.orm import sessionmaker

from sotto.models import (
    Ad,
    AdKind,
    Base,
    FilterTerm,
    Message,
    Reply,
    SessionKind,
    User,
    db,
    generate_id,
)
from sotto.services.sessions import add_session, encode_token
from sotto.services.text import create_search_text, normalize_text

PASSWORD = "correct horse battery"
CHEAP_PASSWORD_HASHER = PasswordHasher.from_parameters(CHEAPEST)

Session = sessionmaker(expire_on_commit=False)


def insert_row(row):
    with Session.begin() as session:
        session.add(row)
    return row


def update_row(row, **columns):
    with Session.begin() as session:
        session.add(row)
        for name, value in columns.items():
            setattr(row, name, value)


def list_values(column):
    with Session() as session:
        return session.scalars(select(column)).all()


def count_rows(model, *conditions):
    with Session() as session:
        return session.scalar(select(func.count()).select_from(model).where(*conditions))


def count_messages(owner):
    return count_rows(Message, Message.owner_id == owner.id)


def dump_tables():
    with Session() as session:
        return {
            name: session.execute(table.select().order_by(*table.primary_key)).all()
            for name, table in Base.metadata.tables.items()
        }


def create_owner(**columns):
    name = f"user_{secrets.token_hex(4)}"
    defaults = {
        "email": f"{name}@example.com",
        "handle": name,
        "password_hash": CHEAP_PASSWORD_HASHER.hash(PASSWORD),
    }
    return insert_row(User(**defaults | columns))


def build_message(owner, text, **columns):
    defaults = {
        "owner_id": owner.id,
        "text": text,
        "search_text": create_search_text(text),
        "reply_token": secrets.token_hex(16),
        "sender_tag": secrets.token_bytes(32),
    }
    return Message(**defaults | columns)


def create_message(owner, text="Fav movie?", **columns):
    return insert_row(build_message(owner, text, **columns))


def create_messages(owner, message_count, **columns):
    messages = [
        build_message(owner, f"Message {index}", **columns) for index in range(message_count)
    ]
    with Session.begin() as session:
        session.add_all(messages)
    return messages


def create_reply(message, text="Dune"):
    update_row(
        message, answered=True, read=True, search_text=create_search_text(message.text, text)
    )
    return insert_row(Reply(message_id=message.id, text=text))


def create_filter_term(owner, term):
    return insert_row(FilterTerm(owner_id=owner.id, term=term, normalized=normalize_text(term)))


def create_filter_terms(owner, term_count):
    with Session.begin() as session:
        session.add_all(
            FilterTerm(owner_id=owner.id, term=f"term{index}", normalized=f"term{index}")
            for index in range(term_count)
        )


def create_ad(kind):
    return insert_row(
        Ad(
            kind=kind,
            sponsor_name="Fern & Co",
            headline="Plants that forgive you",
            media_key=f"ads/{generate_id()}",
            target_url="https://fern.example/",
            duration_seconds=15 if kind is AdKind.VIDEO else None,
        )
    )


def create_token(owner, kind=SessionKind.PHONE):
    with Session().info["app"].app_context():
        session = add_session(owner.id, kind)
        db.session.commit()
        return encode_token(session)
