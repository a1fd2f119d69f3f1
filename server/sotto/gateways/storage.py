from collections.abc import Callable
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING, Protocol

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

DOWNLOAD_URL_LIFETIME_SECONDS = 24 * 60 * 60


class ObjectStorage(Protocol):
    def upload_object(self, key: str, source_path: Path, content_type: str) -> None: ...

    def delete_object(self, key: str) -> None: ...

    def create_download_url(self, key: str) -> str: ...


class S3Storage:
    """The client takes 23 MB and Celery never needs it, so it is created on first use."""

    def __init__(self, create_client: Callable[[], "S3Client"], bucket: str) -> None:
        self._create_client = create_client
        self._bucket = bucket

    @cached_property
    def _client(self) -> "S3Client":
        return self._create_client()

    def upload_object(self, key: str, source_path: Path, content_type: str) -> None:
        with source_path.open("rb") as file:
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=file, ContentType=content_type
            )

    def delete_object(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_download_url(self, key: str) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=DOWNLOAD_URL_LIFETIME_SECONDS,
        )


def create_s3_client(
    *, endpoint_url: str | None, region: str, access_key_id: str, secret_access_key: str
) -> "S3Client":
    # A top-level import would load boto3 in every process.
    import boto3
    from botocore.config import Config

    return boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=region,
        aws_access_key_id=access_key_id,
        aws_secret_access_key=secret_access_key,
        config=Config(signature_version="s3v4"),
    )
