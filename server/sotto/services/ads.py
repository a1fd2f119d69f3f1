import mimetypes
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, HttpUrl, StringConstraints, ValidationInfo, field_validator
from sqlalchemy import func, select

from sotto.errors import InvalidInputError, NotFoundError, UnavailableError
from sotto.gateways import get_gateways
from sotto.gateways.storage import ObjectStorage
from sotto.models import Ad, AdKind, User, db, generate_id

CONTENT_TYPES = {AdKind.BANNER: ("image/png", "image/jpeg"), AdKind.VIDEO: ("video/mp4",)}

Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]


class AdDetails(BaseModel):
    kind: AdKind
    sponsor_name: Label
    headline: Label
    target_url: HttpUrl
    duration_seconds: Annotated[int, Field(ge=1, le=120)] | None = Field(
        default=None, validate_default=True
    )

    @field_validator("duration_seconds")
    @classmethod
    def validate_duration(cls, duration_seconds: int | None, info: ValidationInfo) -> int | None:
        if (info.data["kind"] is AdKind.VIDEO) != (duration_seconds is not None):
            raise ValueError("required for a video, and only for a video")
        return duration_seconds


def find_random_ad(owner: User, kind: AdKind) -> Ad | None:
    if owner.ads_removed or get_gateways().storage is None:
        return None
    return db.session.scalar(select(Ad).filter_by(kind=kind).order_by(func.random()).limit(1))


def create_media_url(ad: Ad) -> str:
    return _get_storage().create_download_url(ad.media_key)


def list_ads() -> Sequence[Ad]:
    return db.session.scalars(select(Ad).order_by(Ad.created_at)).all()


def add_ad(details: AdDetails, media_path: Path) -> Ad:
    content_type, _encoding = mimetypes.guess_type(media_path)
    allowed_types = CONTENT_TYPES[details.kind]
    if content_type is None or content_type not in allowed_types:
        raise InvalidInputError(
            "invalid_media",
            f"A {details.kind} must be {' or '.join(allowed_types)}, got {media_path.name!r}.",
        )
    if media_path.stat().st_size == 0:
        raise InvalidInputError("invalid_media", f"{media_path.name!r} is empty.")
    media_key = f"ads/{generate_id()}{media_path.suffix.lower()}"
    _get_storage().upload_object(media_key, media_path, content_type)
    ad = Ad(**details.model_dump(mode="json"), media_key=media_key)
    db.session.add(ad)
    db.session.commit()
    return ad


def remove_ad(ad_id: str) -> None:
    storage = _get_storage()
    ad = db.session.get(Ad, ad_id)
    if ad is None:
        raise NotFoundError("ad_not_found", f"No ad has the id {ad_id!r}.")
    db.session.delete(ad)
    db.session.commit()
    storage.delete_object(ad.media_key)


def _get_storage() -> ObjectStorage:
    storage = get_gateways().storage
    if storage is None:
        raise UnavailableError("storage_unavailable", "Ads need object storage: set S3_BUCKET.")
    return storage
