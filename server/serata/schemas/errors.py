from serata.schemas.base import ResponseModel


class FieldError(ResponseModel):
    field: str
    code: str
    params: dict[str, str | int]


class ErrorResponse(ResponseModel):
    code: str
    message: str
    params: dict[str, str | int]
    field_errors: list[FieldError]
