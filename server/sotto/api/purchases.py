from typing import Literal

from pydantic import Field

from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import Schema
from sotto.http.throttles import PURCHASE_THROTTLE
from sotto.services import purchases

blueprint = create_owner_blueprint("purchases")


class PurchaseRequest(Schema):
    product_id: Literal["remove_ads"]
    purchase_token: str = Field(max_length=2000, pattern=r"^[A-Za-z0-9_-][!-~]*$")


class PurchaseResult(Schema):
    state: Literal["pending", "completed"]
    account: Account


@blueprint.post("/purchases")
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.respond_with(PurchaseResult)
def submit_purchase(body: PurchaseRequest) -> PurchaseResult:
    PURCHASE_THROTTLE.count_attempt(get_owner().id)
    state = purchases.submit_purchase(get_owner(), body.product_id, body.purchase_token)
    return PurchaseResult(state=state.value, account=Account.from_owner(get_owner()))
