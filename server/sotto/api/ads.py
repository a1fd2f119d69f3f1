from http import HTTPStatus

from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import InputText, Schema
from sotto.models import AdKind
from sotto.services import ads, rewards

blueprint = create_owner_blueprint("ads")


class Ad(Schema):
    id: str
    sponsor_name: str
    headline: str
    media_url: str
    target_url: str
    duration_seconds: int | None


class AdResult(Schema):
    ad: Ad | None


class RewardRequest(Schema):
    ad_id: InputText


class Reward(Schema):
    reward_token: InputText


@blueprint.get("/ads/banner")
@blueprint.respond_with(AdResult)
def get_banner() -> AdResult:
    return _select_ad(AdKind.BANNER)


@blueprint.get("/ads/video")
@blueprint.respond_with(AdResult)
def get_video() -> AdResult:
    return _select_ad(AdKind.VIDEO)


@blueprint.post("/ads/rewards")
@blueprint.input(RewardRequest, arg_name="body")
@blueprint.respond_with(Reward, HTTPStatus.CREATED)
def start_reward(body: RewardRequest) -> Reward:
    return Reward(reward_token=rewards.start_reward(get_owner(), body.ad_id))


@blueprint.post("/ads/rewards/redeem")
@blueprint.input(Reward, arg_name="body")
@blueprint.respond_with(Account)
def redeem_reward(body: Reward) -> Account:
    rewards.redeem_reward(get_owner(), body.reward_token)
    return Account.from_owner(get_owner())


def _select_ad(kind: AdKind) -> AdResult:
    ad = ads.find_random_ad(get_owner(), kind)
    if ad is None:
        return AdResult(ad=None)
    return AdResult(
        ad=Ad(
            id=ad.id,
            sponsor_name=ad.sponsor_name,
            headline=ad.headline,
            media_url=ads.create_media_url(ad),
            target_url=ad.target_url,
            duration_seconds=ad.duration_seconds,
        )
    )
