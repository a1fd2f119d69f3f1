"""Client of `purchases.products` and `purchases.voidedpurchases` in the Play Developer API v3."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from http import HTTPStatus
from pathlib import Path
from typing import Protocol
from urllib.parse import quote

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from requests import RequestException, Session

API_ORIGIN = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class PlayUnavailableError(Exception):
    """The API gave no verdict, so the call can be retried."""


class PlayPurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class PlayPurchase(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    purchase_state: PlayPurchaseState
    acknowledgement_state: bool = False


class PlayGateway(Protocol):
    def find_purchase(self, product_id: str, purchase_token: str) -> PlayPurchase | None: ...

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None: ...

    def list_voided_tokens(self) -> list[str]: ...


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (RequestException, GoogleAuthError, ValidationError) as error:
        raise PlayUnavailableError from error


class GooglePlayClient:
    def __init__(self, session: Session, package_name: str, api_origin: str = API_ORIGIN) -> None:
        self._session = session
        self._base_url = f"{api_origin}/androidpublisher/v3/applications/{package_name}/purchases"

    @_translate_errors()
    def find_purchase(self, product_id: str, purchase_token: str) -> PlayPurchase | None:
        url = self._create_purchase_url(product_id, purchase_token)
        response = self._session.get(url, timeout=TIMEOUT_SECONDS)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            return None
        response.raise_for_status()
        return PlayPurchase.model_validate_json(response.content)

    @_translate_errors()
    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        url = f"{self._create_purchase_url(product_id, purchase_token)}:acknowledge"
        self._session.post(url, json={}, timeout=TIMEOUT_SECONDS).raise_for_status()

    @_translate_errors()
    def list_voided_tokens(self) -> list[str]:
        """Covers the last 30 days, which is the API's default and maximum range."""
        purchase_tokens: list[str] = []
        page_token: str | None = None
        while True:
            response = self._session.get(
                f"{self._base_url}/voidedpurchases",
                params={"token": page_token},
                timeout=TIMEOUT_SECONDS,
            )
            response.raise_for_status()
            page = response.json()
            purchase_tokens += [item["purchaseToken"] for item in page.get("voidedPurchases", [])]
            page_token = page.get("tokenPagination", {}).get("nextPageToken")
            if not page_token:
                return purchase_tokens

    def _create_purchase_url(self, product_id: str, purchase_token: str) -> str:
        return f"{self._base_url}/products/{product_id}/tokens/{quote(purchase_token, safe='')}"


def create_authorized_session(service_account_path: Path) -> Session:
    credentials = Credentials.from_service_account_file(service_account_path, scopes=[OAUTH_SCOPE])
    return AuthorizedSession(credentials)
