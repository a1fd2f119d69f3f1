import json
import secrets
from datetime import timedelta
from pathlib import Path
from time import time

import time_machine
from pydantic import BaseModel, TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import exists, select

from sotto.config import REPOSITORY_DIRECTORY
from sotto.models import Message, User, db
from sotto.services import ads, filters, handles, messages
from sotto.services.credentials import clean_email, hash_password
from sotto.services.submissions import Sender, submit_message

ACCOUNTS_PATH = REPOSITORY_DIRECTORY / "dev" / "accounts.json"
ADS_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "ads"
SAMPLE_MESSAGES_PATH = Path(__file__).with_name("sample_messages.json")
SAMPLE_FILTER_TERMS = ("loser", "nobody likes you", "🤡", "my ex")


class Login(BaseModel):
    email: str
    password: str
    handle: str | None = None


class SampleMessage(BaseModel):
    age_hours: float
    text: str
    read: bool = False
    reply: str | None = None


def seed_database() -> None:
    """Seeds only what is empty, so that a restart keeps the developer's changes."""
    if not db.session.scalar(select(exists(User.id))):
        logins = TypeAdapter(list[Login]).validate_json(ACCOUNTS_PATH.read_bytes())
        owners = [create_account(login) for login in logins]
        _seed_inbox(owners[0])
    if not ads.list_ads():
        _seed_ads()


def create_account(login: Login) -> User:
    owner = User(email=clean_email(login.email), password_hash=hash_password(login.password))
    db.session.add(owner)
    db.session.flush()
    if login.handle is not None:
        handles.claim_handle(owner, login.handle)
    db.session.commit()
    return owner


def _seed_inbox(owner: User) -> None:
    samples = TypeAdapter(list[SampleMessage]).validate_json(SAMPLE_MESSAGES_PATH.read_bytes())
    for index, sample in enumerate(samples):
        with time_machine.travel(time() - timedelta(hours=sample.age_hours).total_seconds()):
            _seed_message(owner, sample, Sender(f"192.0.2.{index}", secrets.token_urlsafe()))
    for term in SAMPLE_FILTER_TERMS:
        filters.add_term(owner, term)


def _seed_message(owner: User, sample: SampleMessage, sender: Sender) -> None:
    reply_token = submit_message(handles.require_handle(owner), sample.text, sender, None)
    message_id = db.session.scalars(select(Message.id).filter_by(reply_token=reply_token)).one()
    messages.set_read_state(owner, message_id, sample.read)
    if sample.reply is not None:
        messages.save_reply(owner, message_id, sample.reply)


def _seed_ads() -> None:
    for manifest_path in sorted(ADS_DIRECTORY.glob("*.json")):
        manifest = json.loads(manifest_path.read_bytes())
        details = {to_snake(name): value for name, value in manifest.items()}
        ads.add_ad(ads.AdDetails.model_validate(details), ADS_DIRECTORY / manifest["file"])
