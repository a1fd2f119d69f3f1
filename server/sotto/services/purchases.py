import logging

from sqlalchemy import Text, any_, delete, exists, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from sotto.errors import ConflictError, InvalidInputError, UnavailableError
from sotto.gateways import get_gateways
from sotto.gateways.play import PlayGateway, PlayPurchaseState, PlayUnavailableError
from sotto.models import Purchase, PurchaseState, User, db
from sotto.services.events import LiveEvent
from sotto.services.transactions import commit_and_publish, find_locked_owner, lock_owner

logger = logging.getLogger(__name__)


def submit_purchase(owner: User, product_id: str, purchase_token: str) -> PurchaseState:
    """Verifies a new or restored purchase with Google Play. Returns PENDING or COMPLETED."""
    play = get_gateways().play
    if play is None:
        raise InvalidInputError("purchases_unavailable", "Purchases aren’t available right now.")
    # The token is stored first, so that `reconcile_purchases` finishes it if Play is unreachable.
    purchase = _store_purchase(owner, product_id, purchase_token)
    try:
        state = _settle_purchase(play, purchase)
    except PlayUnavailableError as error:
        logger.exception("Failed to verify purchase %s", purchase.id)
        raise UnavailableError(
            "store_unreachable", "Google Play can’t be reached. We’ll keep checking your purchase."
        ) from error
    if state is None or state is PurchaseState.REFUNDED:
        raise InvalidInputError("purchase_refused", "Google Play didn’t confirm this purchase.")
    # Reloads `ads_removed` for the response.
    lock_owner(owner)
    return state


def reconcile_purchases() -> None:
    play = get_gateways().play
    if play is not None:
        _settle_pending_purchases(play)
        _apply_refunds(play)


def _store_purchase(owner: User, product_id: str, purchase_token: str) -> Purchase:
    lock_owner(owner)
    db.session.execute(
        insert(Purchase)
        .values(owner_id=owner.id, product_id=product_id, purchase_token=purchase_token)
        .on_conflict_do_nothing()
    )
    purchase = db.session.scalar(
        select(Purchase).filter_by(purchase_token=purchase_token, owner_id=owner.id)
    )
    if purchase is None:
        raise ConflictError("purchase_in_use", "This purchase belongs to another Sotto account.")
    db.session.commit()
    return purchase


def _settle_purchase(play: PlayGateway, purchase: Purchase) -> PurchaseState | None:
    """Returns the resulting state, or None after deleting a purchase that Play rejects."""
    if purchase.state is not PurchaseState.PENDING:
        return purchase.state
    play_purchase = play.find_purchase(purchase.product_id, purchase.purchase_token)
    if play_purchase is None or play_purchase.purchase_state is PlayPurchaseState.CANCELED:
        db.session.execute(delete(Purchase).filter_by(id=purchase.id))
        db.session.commit()
        return None
    if play_purchase.purchase_state is PlayPurchaseState.PENDING:
        return PurchaseState.PENDING
    # Play refunds a purchase that isn't acknowledged within three days.
    if not play_purchase.acknowledgement_state:
        play.acknowledge_purchase(purchase.product_id, purchase.purchase_token)
    _set_state(purchase, PurchaseState.COMPLETED)
    return PurchaseState.COMPLETED


def _settle_pending_purchases(play: PlayGateway) -> None:
    purchases = db.session.scalars(select(Purchase).filter_by(state=PurchaseState.PENDING)).all()
    for purchase in purchases:
        try:
            _settle_purchase(play, purchase)
        except PlayUnavailableError:
            logger.exception("Failed to settle purchase %s", purchase.id)


def _apply_refunds(play: PlayGateway) -> None:
    voided_tokens = literal(play.list_voided_tokens(), ARRAY(Text))
    purchases = db.session.scalars(
        select(Purchase).where(
            Purchase.purchase_token == any_(voided_tokens), Purchase.state != PurchaseState.REFUNDED
        )
    ).all()
    for purchase in purchases:
        _set_state(purchase, PurchaseState.REFUNDED)


def _set_state(purchase: Purchase, state: PurchaseState) -> None:
    has_completed_purchase = exists().where(
        Purchase.owner_id == User.id, Purchase.state == PurchaseState.COMPLETED
    )
    find_locked_owner(User.id == purchase.owner_id)
    db.session.execute(update(Purchase).filter_by(id=purchase.id).values(state=state))
    db.session.execute(
        update(User).filter_by(id=purchase.owner_id).values(ads_removed=has_completed_purchase)
    )
    commit_and_publish(purchase.owner_id, LiveEvent.ACCOUNT_CHANGED)
