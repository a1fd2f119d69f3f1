from http import HTTPStatus

from sotto import models
from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.base import InputText, Schema
from sotto.services import filters

blueprint = create_owner_blueprint("filter_terms")


class FilterTermRequest(Schema):
    term: InputText


class FilterTerm(Schema):
    id: str
    term: str


class FilterTermList(Schema):
    items: list[FilterTerm]


@blueprint.get("/filter-terms")
@blueprint.respond_with(FilterTermList)
def list_terms() -> FilterTermList:
    return FilterTermList(items=filters.list_terms(get_owner()))


@blueprint.post("/filter-terms")
@blueprint.input(FilterTermRequest, arg_name="body")
@blueprint.respond_with(FilterTerm, HTTPStatus.CREATED)
def add_term(body: FilterTermRequest) -> models.FilterTerm:
    return filters.add_term(get_owner(), body.term)


@blueprint.delete("/filter-terms/<id>")
@blueprint.respond_empty()
def remove_term(id: str) -> None:
    filters.remove_term(get_owner(), id)
