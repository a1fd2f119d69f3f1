from collections.abc import Callable
from http import HTTPStatus
from typing import cast

from apiflask import APIBlueprint, EmptySchema
from flask.typing import RouteCallable
from pydantic import BaseModel

ViewDecorator = Callable[[Callable[..., object]], RouteCallable]


class JsonBlueprint(APIBlueprint):
    """Wraps `output`, whose annotation omits that it turns a view's result into a response."""

    def respond_with(
        self, schema: type[BaseModel | EmptySchema], status: HTTPStatus = HTTPStatus.OK
    ) -> ViewDecorator:
        return cast(ViewDecorator, self.output(schema, status))

    def respond_empty(self) -> ViewDecorator:
        return self.respond_with(EmptySchema, HTTPStatus.NO_CONTENT)
