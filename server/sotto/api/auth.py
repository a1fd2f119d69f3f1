from http import HTTPStatus

from apiflask import EmptySchema
from pydantic import StrictBool

from sotto.api.access import create_owner_blueprint, create_public_blueprint, get_session
from sotto.api.schemas.account import Authentication
from sotto.api.schemas.base import InputText, Schema
from sotto.http.sign_in import verify_sign_in
from sotto.http.throttles import CODE_REQUEST_THROTTLE, CREDENTIAL_THROTTLE, get_client_network
from sotto.services import authentication
from sotto.services.email_codes import issue_code
from sotto.tasks import enqueue_mail

blueprint = create_owner_blueprint("auth")
public_blueprint = create_public_blueprint("public_auth")


class CodeRequest(Schema):
    email: InputText


class SignInRequest(Schema):
    email: InputText
    password: InputText


class PasswordResetRequest(SignInRequest):
    code: InputText


class SignUpRequest(SignInRequest):
    code: InputText
    has_accepted_rules: StrictBool


@public_blueprint.post("/auth/code")
@public_blueprint.input(CodeRequest, arg_name="body")
@public_blueprint.respond_with(EmptySchema, HTTPStatus.ACCEPTED)
def request_code(body: CodeRequest) -> dict[str, object]:
    CODE_REQUEST_THROTTLE.count_attempt(get_client_network())
    with issue_code(body.email) as mail:
        enqueue_mail(*mail)
    return {}


@public_blueprint.post("/auth/signup")
@public_blueprint.input(SignUpRequest, arg_name="body")
@public_blueprint.respond_with(Authentication, HTTPStatus.CREATED)
def sign_up(body: SignUpRequest) -> Authentication:
    with CREDENTIAL_THROTTLE.count_failure(get_client_network()):
        session = authentication.sign_up(
            body.email, body.code, body.password, body.has_accepted_rules
        )
    return Authentication.from_session(session)


@public_blueprint.post("/auth/signin")
@public_blueprint.input(SignInRequest, arg_name="body")
@public_blueprint.respond_with(Authentication)
def sign_in(body: SignInRequest) -> Authentication:
    owner = verify_sign_in(body.email, body.password)
    return Authentication.from_session(authentication.start_phone_session(owner))


@public_blueprint.post("/auth/password-reset")
@public_blueprint.input(PasswordResetRequest, arg_name="body")
@public_blueprint.respond_with(Authentication)
def reset_password(body: PasswordResetRequest) -> Authentication:
    with CREDENTIAL_THROTTLE.count_failure(get_client_network()):
        session = authentication.reset_password(body.email, body.code, body.password)
    return Authentication.from_session(session)


@blueprint.post("/auth/signout")
@blueprint.respond_empty()
def sign_out() -> None:
    authentication.sign_out(get_session())
