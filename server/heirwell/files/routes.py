from flask import Response, request

from heirwell.api import ApiBlueprint
from heirwell.auth.sessions import get_current_user_id, require_session
from heirwell.database import db
from heirwell.files.service import MAX_PDF_BYTES, load_pdf, store_pdf
from heirwell.schemas import CamelCaseSchema, Identifier

PDF_MEDIA_TYPE = "application/pdf"
BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = ApiBlueprint("files", __name__)


class FilePathSchema(CamelCaseSchema):
    key = Identifier(required=True)


@blueprint.put("/files/<key>")
@require_session
@blueprint.doc(
    requestBody={"required": True, "content": {PDF_MEDIA_TYPE: {"schema": BINARY_SCHEMA}}}
)
@blueprint.arguments(FilePathSchema, location="path", as_kwargs=True)
@blueprint.response(204)
def upload_file(key: str) -> None:
    """Store a PDF under a key in the user's own namespace."""
    # Werkzeug truncates a chunked body at the maximum, so one more byte reveals an oversized one.
    request.max_content_length = MAX_PDF_BYTES + 1
    store_pdf(get_current_user_id(), key, request.get_data())
    db.session.commit()


@blueprint.get("/files/<key>")
@require_session
@blueprint.arguments(FilePathSchema, location="path", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type=PDF_MEDIA_TYPE)
def download_file(key: str) -> Response:
    """Return a stored PDF."""
    return Response(load_pdf(get_current_user_id(), key), mimetype=PDF_MEDIA_TYPE)
