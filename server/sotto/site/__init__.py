"""The website: HTML pages for senders, web deletion, the policies and the viewer's shell."""

from flask import Blueprint, Flask

from sotto.site import deletion, links, pages, replies
from sotto.site.assets import serve_static_files
from sotto.site.errors import register_error_pages


def register_site(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.url_map.converters["handle"] = links.HandleConverter

    site = Blueprint("site", __name__, template_folder="templates")
    register_error_pages(site)
    for blueprint in (pages.blueprint, links.blueprint, replies.blueprint, deletion.blueprint):
        site.register_blueprint(blueprint)
    app.register_blueprint(site)
    serve_static_files(app)
