from collections.abc import Sequence

from sqlalchemy import delete, select

from sotto.errors import ConflictError, InvalidInputError, NotFoundError
from sotto.models import FilterTerm, User, db
from sotto.services.deobfuscation import deobfuscate_text
from sotto.services.events import LiveEvent
from sotto.services.matching import contains_any_term
from sotto.services.safety_filter import contains_safety_term
from sotto.services.text import clean_text, is_blank, normalize_text
from sotto.services.transactions import change_owner_data

MAX_TERM_LENGTH = 50
MAX_TERM_COUNT = 200


def is_filtered(normalized_text: str, owner_terms: Sequence[str], safety_filter_on: bool) -> bool:
    return any(
        contains_any_term(variant, owner_terms)
        or (safety_filter_on and contains_safety_term(variant))
        for variant in {normalized_text, deobfuscate_text(normalized_text)}
    )


def list_terms(owner: User) -> Sequence[FilterTerm]:
    return db.session.scalars(
        select(FilterTerm).where(FilterTerm.owner_id == owner.id).order_by(FilterTerm.created_at)
    ).all()


def add_term(owner: User, term: str) -> FilterTerm:
    normalized_term = normalize_text(term)
    if is_blank(normalized_term):
        raise InvalidInputError("empty_term", "Enter a word, phrase or emoji.")
    filter_term = FilterTerm(
        owner_id=owner.id, term=clean_text(term, MAX_TERM_LENGTH), normalized=normalized_term
    )
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        existing_terms = [existing.normalized for existing in list_terms(owner)]
        if normalized_term in existing_terms:
            raise ConflictError("duplicate_term", "That’s already on your list.")
        if len(existing_terms) >= MAX_TERM_COUNT:
            raise ConflictError(
                "term_list_full",
                f"Your list is full at {MAX_TERM_COUNT}. Remove one to add another.",
            )
        db.session.add(filter_term)
    return filter_term


def remove_term(owner: User, term_id: str) -> None:
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        deleted_id = db.session.scalar(
            delete(FilterTerm)
            .where(FilterTerm.id == term_id, FilterTerm.owner_id == owner.id)
            .returning(FilterTerm.id)
        )
        if deleted_id is None:
            raise NotFoundError("term_not_found", "That’s no longer on your list.")
