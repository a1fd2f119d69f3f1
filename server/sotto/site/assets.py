"""Serves Vite's build output and reads its manifests."""

import base64
import hashlib
import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import NotRequired, TypedDict

from flask import Flask
from werkzeug.exceptions import NotFound
from whitenoise import WhiteNoise

STATIC_DIRECTORY = Path(__file__).parent.parent / "static"


class ManifestEntry(TypedDict):
    file: str
    css: NotRequired[list[str]]


@dataclass(frozen=True)
class SiteAssets:
    stylesheet: str
    stylesheet_hash: str
    script_url: str
    favicon_url: str
    logo_url: str
    touch_icon_url: str
    preview_image_url: str


@dataclass(frozen=True)
class ViewerAssets:
    script_url: str
    stylesheet_urls: list[str]


def serve_static_files(app: Flask) -> None:
    is_reloading = bool(app.config["TEMPLATES_AUTO_RELOAD"])
    if is_reloading:
        app.before_request(load_site_assets.cache_clear)
    file_server = WhiteNoise(
        NotFound(),
        root=STATIC_DIRECTORY,
        prefix="static",
        autorefresh=is_reloading,
        # Vite puts a content hash in the name of every file in these directories.
        immutable_file_test=r"^/static/\w+/assets/",
    )
    app.add_url_rule("/static/<path:file_path>", "static", lambda file_path: file_server)


def _read_manifest(build_name: str) -> dict[str, ManifestEntry]:
    manifest_path = STATIC_DIRECTORY / build_name / ".vite" / "manifest.json"
    manifest: dict[str, ManifestEntry] = json.loads(manifest_path.read_bytes())
    return manifest


@cache
def load_site_assets() -> SiteAssets:
    manifest = _read_manifest("site")
    urls = {source: f"/static/site/{entry['file']}" for source, entry in manifest.items()}
    [stylesheet_path] = manifest["web/public/main.ts"]["css"]
    stylesheet = (STATIC_DIRECTORY / "site" / stylesheet_path).read_bytes()
    return SiteAssets(
        stylesheet=stylesheet.decode(),
        stylesheet_hash=base64.b64encode(hashlib.sha256(stylesheet).digest()).decode(),
        script_url=urls["web/public/main.ts"],
        favicon_url=urls["web/public/images/favicon.ico"],
        logo_url=urls["assets/images/logo.svg"],
        touch_icon_url=urls["web/public/images/apple-touch-icon.png"],
        preview_image_url=urls["web/public/images/link-preview.jpg"],
    )


def load_viewer_assets() -> ViewerAssets:
    entry = _read_manifest("viewer")["web/viewer/main.tsx"]
    return ViewerAssets(
        script_url=f"/static/viewer/{entry['file']}",
        stylesheet_urls=[f"/static/viewer/{path}" for path in entry.get("css", [])],
    )
