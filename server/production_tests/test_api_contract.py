from datetime import UTC, datetime, timedelta

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.deployment.release import SERVER_DIRECTORY
from production_tests.clients import Client
from sotto.models import AuthSession, SessionKind
from tests.factories import create_filter_term, create_message, create_reply, insert_row

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture(autouse=True)
def parameters_by_resource(owner):
    """Inserts a row of each resource, and maps a path's first segment to its path parameters."""
    message = create_message(owner)
    create_reply(message)
    expires_at = datetime.now(UTC) + timedelta(hours=1)
    web_session = AuthSession(owner_id=owner.id, kind=SessionKind.WEB, expires_at=expires_at)
    return {
        "filter-terms": {"id": create_filter_term(owner, "idiot").id},
        "handles": {"handle": owner.handle},
        "messages": {"id": message.id},
        "pair": {"id": insert_row(web_session).id},
        "r": {"token": message.reply_token},
        "s": {"handle": owner.handle},
    }


def validate_case(case, phone_client):
    # A new client has a new IP address, so that throttles don't answer in place of the routes.
    with Client(base_url="") as client:
        case.call_and_validate(
            base_url=phone_client.base_url,
            session=client,
            headers={"Authorization": phone_client.headers["Authorization"]},
            checks=CHECKS,
        )


def configure_examples(test):
    apply_settings = settings(
        max_examples=30, database=None, deadline=None, suppress_health_check=list(HealthCheck)
    )
    return seed(1)(apply_settings(test))


@schema.parametrize()
@configure_examples
def test_response_matches_the_document(case, phone_client):
    validate_case(case, phone_client)


@schema.include(path_regex=r"\{").parametrize()
@configure_examples
def test_response_for_an_existing_resource_matches_the_document(
    case, phone_client, parameters_by_resource
):
    case.path_parameters = parameters_by_resource[case.path.split("/")[1]]

    validate_case(case, phone_client)
