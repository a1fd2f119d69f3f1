"""Prints the OpenAPI document. Needs no settings and no database."""

import json
import re
import sys

from apiflask import APIFlask

from sotto.api import api_blueprint
from sotto.api.access import OWNER_TAG, PUBLIC_TAG
from sotto.api.schemas.base import ApiError

# APIFlask names a nested model "Parent.Child". Removing the prefix merges the equal copies.
NESTED_SCHEMA_PREFIX_PATTERN = re.compile(r'(?<=["/])[A-Z]\w+\.(?=[A-Z]\w+")')
ERROR_RESPONSE = {
    "description": "A refusal or a failure",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


def render_openapi_document() -> str:
    app = APIFlask(__name__, title="Sotto API", version="1.0.0")
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"sessionToken": {"type": "http", "scheme": "bearer"}},
    )
    app.register_blueprint(api_blueprint)

    document = json.loads(NESTED_SCHEMA_PREFIX_PATTERN.sub("", json.dumps(app.spec)))
    document["tags"] = [{"name": OWNER_TAG}, {"name": PUBLIC_TAG}]
    document["components"]["schemas"]["ApiError"] = ApiError.model_json_schema()
    for schema in document["components"]["schemas"].values():
        for field_schema in schema.get("properties", {}).values():
            # openapi-typescript makes a field with a default required, and a title its comment.
            field_schema.pop("default", None)
            field_schema.pop("title", None)
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            if OWNER_TAG in operation["tags"]:
                operation["security"] = [{"sessionToken": []}]
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
