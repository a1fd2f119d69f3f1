import re

from tests.factories import PASSWORD

EMAIL = "sam@example.com"
NEW_PASSWORD = "a different password"


def request_code(client, email=EMAIL):
    client.post("/auth/code", json={"email": email})
    mail = client.application.extensions["gateways"].mailer.outbox[-1]
    return re.search(r"\d{6}", mail.body)[0]


def sign_up(client, code, **fields):
    defaults = {"email": EMAIL, "code": code, "password": PASSWORD, "hasAcceptedRules": True}
    return client.post("/auth/signup", json=defaults | fields)


def sign_in(client, email=EMAIL, password=PASSWORD, ip_address="127.0.0.1"):
    return client.post(
        "/auth/signin",
        json={"email": email, "password": password},
        environ_overrides={"REMOTE_ADDR": ip_address},
    )


def reset_password(client, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


def create_pairing_code(phone_client):
    return phone_client.post("/pair/code").json["code"]


def redeem_pairing_code(client, code, user_agent=""):
    return client.post("/pair/redeem", json={"code": code}, headers={"User-Agent": user_agent})
