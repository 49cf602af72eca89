"""Request parsing and the OpenAPI document, on flask-smorest."""

import json
from typing import Any, NoReturn

import flask_smorest
from flask import Flask, Request
from marshmallow import Schema, ValidationError, fields, validate
from webargs.flaskparser import FlaskParser

from heirwell.error_handlers import convert_validation_error
from heirwell.errors import ApiError, ErrorCode
from heirwell.schemas import CamelCaseSchema


class ErrorSchema(CamelCaseSchema):
    code = fields.String(
        required=True, validate=validate.OneOf([code.api_name for code in ErrorCode])
    )
    message = fields.String(required=True)
    field_errors = fields.Dict(
        values=fields.List(fields.String()),
        required=True,
        metadata={"description": "Messages by dotted field path, such as data.allocations.0.id."},
    )


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return json.loads(req.get_data())
        except (ValueError, RecursionError) as error:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not valid JSON.") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        raise convert_validation_error(error)


class ApiBlueprint(flask_smorest.Blueprint):
    """A blueprint of JSON endpoints, which appear in the OpenAPI document."""

    ARGUMENTS_PARSER = ArgumentsParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Heirwell API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app, spec_kwargs={"security": [{"sessionToken": []}]})
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    app.extensions["api"] = api
    return api
