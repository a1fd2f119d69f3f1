import json
from collections import defaultdict

import pytest

from sotto.api.openapi import render_openapi_document
from tests.clients import get_error
from tests.operations import ALL_OPERATIONS, call_operation, create_valid_body

DOCUMENT = json.loads(render_openapi_document())
VALID_BODY = create_valid_body(defaultdict(lambda: "unknown")) | {
    "email": "sam@example.com",
    "password": "a valid password",
    "code": "123456",
    "hasAcceptedRules": True,
}


def list_body_fields():
    for path, operations in DOCUMENT["paths"].items():
        for method, operation in operations.items():
            if "requestBody" in operation:
                schema = operation["requestBody"]["content"]["application/json"]["schema"]
                schema_name = schema["$ref"].rpartition("/")[2]
                for field_name in DOCUMENT["components"]["schemas"][schema_name]["properties"]:
                    yield method, path, field_name


@pytest.mark.parametrize("value", ["hi\0", ["hi\0"]], ids=["string", "list"])
@pytest.mark.parametrize(("method", "path", "field_name"), list(list_body_fields()))
def test_nul_or_wrong_type_in_any_field_is_refused(phone_client, method, path, field_name, value):
    response = phone_client.open(path, method=method, json=VALID_BODY | {field_name: value})

    assert get_error(response) in {(422, "invalid_characters"), (422, "invalid_request")}


@pytest.mark.parametrize("segment", ["hi%00", "%ED%A0%80"])
@pytest.mark.parametrize("operation", sorted(name for name in ALL_OPERATIONS if "<" in name))
def test_unstorable_character_in_any_path_is_refused(phone_client, operation, segment):
    response = call_operation(phone_client, operation, defaultdict(lambda: segment))

    assert response.status_code in {404, 422}


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"", (400, "malformed_request"), id="empty"),
        pytest.param(b'{"text": ', (400, "malformed_request"), id="truncated"),
        pytest.param(b'{"text": "\xff"}', (400, "malformed_request"), id="invalid UTF-8"),
        pytest.param(rb'{"text": "\ud800"}', (400, "malformed_request"), id="lone surrogate"),
        pytest.param(b"[" * 60_000, (400, "malformed_request"), id="deep nesting"),
        pytest.param(b"[]", (422, "invalid_request"), id="array"),
        pytest.param(b" " * 65_537, (413, "request_too_large"), id="oversized"),
    ],
)
def test_malformed_body_is_refused(phone_client, body, expected_error):
    response = phone_client.patch("/account", data=body, content_type="application/json")

    assert get_error(response) == expected_error


@pytest.mark.parametrize("query", ["hi%00", "%ED%A0%80", "%FF"])
def test_unstorable_character_in_the_query_is_refused(phone_client, query):
    assert get_error(phone_client.get(f"/messages?query={query}")) == (422, "invalid_characters")


def test_wrong_type_names_the_field(client):
    response = client.post("/s/sam_q/messages", json={"text": 7})

    assert response.json["message"] == "text: Input should be a valid string"


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.put("/auth/signin")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow
