import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from sotto.errors import ConflictError, InvalidInputError, NotFoundError
from sotto.models import Ad, AdReward, User, db
from sotto.services.events import LiveEvent
from sotto.services.streaks import MAX_FREEZES, add_freeze, get_current_streak, update_streak
from sotto.services.transactions import change_owner_data, lock_owner

REDEMPTION_WINDOW = timedelta(hours=1)


def start_reward(owner: User, ad_id: str) -> str:
    """Returns a single-use token that becomes redeemable once the video's duration has passed."""
    lock_owner(owner)
    ad = db.session.get(Ad, ad_id)
    if ad is None or ad.duration_seconds is None or owner.ads_removed:
        raise NotFoundError("ad_not_found", "This video is no longer available.")
    if get_current_streak(owner).freezes >= MAX_FREEZES:
        raise ConflictError("freezes_full", f"You already have {MAX_FREEZES} freezes.")
    redeemable_at = datetime.now(UTC) + timedelta(seconds=ad.duration_seconds)
    reward = AdReward(
        owner_id=owner.id,
        token=secrets.token_urlsafe(),
        redeemable_at=redeemable_at,
        expires_at=redeemable_at + REDEMPTION_WINDOW,
    )
    db.session.merge(reward)
    db.session.commit()
    return reward.token


def redeem_reward(owner: User, reward_token: str) -> None:
    now = datetime.now(UTC)
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        reward = db.session.scalar(
            select(AdReward).filter_by(owner_id=owner.id, token=reward_token)
        )
        if reward is None or reward.expires_at <= now:
            raise InvalidInputError("invalid_reward", "This reward was already used or expired.")
        if now < reward.redeemable_at:
            raise InvalidInputError("video_unfinished", "Watch the whole video to get a freeze.")
        db.session.delete(reward)
        update_streak(owner, add_freeze)
