from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    """Unlike `json`, rejects lone surrogates and deep nesting with a ValueError, hence a 400."""

    def dumps(self, obj: object, **_options: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_options: object) -> object:
        return from_json(s)
