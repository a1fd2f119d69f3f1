"""Every operation in the API's URL map, so that a new route is tested without being listed."""

import re

from flask import Flask

from sotto.api import api_blueprint

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /prompts/random",
    "GET /r/<token>",
    "GET /s/<handle>",
    "GET /server-info",
    "POST /auth/code",
    "POST /auth/password-reset",
    "POST /auth/signin",
    "POST /auth/signup",
    "POST /pair/redeem",
    "POST /s/<handle>/messages",
}
VIEWER_OPERATIONS = {
    "GET /messages",
    "GET /messages/<id>",
    "GET /messages/counts",
    "GET /pair/profile",
}


def list_operations():
    app = Flask(__name__, static_folder=None)
    app.register_blueprint(api_blueprint)
    return {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


ALL_OPERATIONS = list_operations()
OWNER_OPERATIONS = ALL_OPERATIONS - PUBLIC_OPERATIONS


def create_valid_body(resource_ids):
    """One body serves every owner operation, since each ignores unknown fields."""
    return {
        "adId": resource_ids["ads"],
        "duration": "1h",
        "handle": "new_handle",
        "ids": [resource_ids["messages"]],
        "notifyOn": False,
        "ownerId": resource_ids["account"],
        "productId": "remove_ads",
        "purchaseToken": "completed-1",
        "read": False,
        "reason": "spam",
        "rewardToken": resource_ids["rewards"],
        "term": "new term",
        "text": "New text",
        "token": "push-token",
    }


def call_operation(client, operation, resource_ids):
    """Fills the path parameter from `resource_ids`, which is keyed by the first path segment."""
    method, rule = operation.split()
    path = re.sub(r"<\w+>", lambda _: resource_ids[rule.split("/")[1]], rule)
    return client.open(path, method=method, json=create_valid_body(resource_ids), buffered=True)
