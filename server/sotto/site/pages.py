"""Pages that read nothing from the database."""

from flask import Blueprint, Response

from sotto.site.rendering import render_page, render_viewer_page

blueprint = Blueprint("pages", __name__)


@blueprint.get("/")
def show_home() -> Response:
    return render_page("home.html")


@blueprint.get("/rules", strict_slashes=False)
def show_rules() -> Response:
    return render_page("legal/rules.html")


@blueprint.get("/privacy", strict_slashes=False)
def show_privacy_policy() -> Response:
    return render_page("legal/privacy.html")


@blueprint.get("/child-safety", strict_slashes=False)
def show_child_safety_policy() -> Response:
    return render_page("legal/child_safety.html")


@blueprint.get("/pair", strict_slashes=False)
@blueprint.get("/pair/<path:_client_path>")
def show_viewer(_client_path: str = "") -> Response:
    return render_viewer_page()
