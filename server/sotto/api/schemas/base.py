from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from sotto.services.text import validate_characters

# Services check length and format, so that the API and the HTML forms give the same reasons.
InputText = Annotated[str, AfterValidator(validate_characters)]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ApiError(Schema):
    """`code` is for programs, and `message` is shown to the user."""

    code: str
    message: str
