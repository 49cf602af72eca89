from sqlalchemy import func, select

from heirwell.database import Base
from tests.support.builders import (
    build_allocations,
    build_asset,
    build_beneficiary,
    build_document,
    build_pdf,
    build_profile,
    build_signed_copy,
)


def save_complete_plan(device, marker="Private text"):
    """Save one record of each type and a PDF, with `marker` in every private field."""
    asset = build_asset(
        name=marker,
        institution=marker,
        notes=marker,
        estValue="7351924.68",
        allocations=build_allocations(mia="100.00"),
    )
    document = build_document(answers={"wishes": marker}, inputSnapshot={"name": marker})
    signed_copy = build_signed_copy(originalLocation=marker, inputSnapshot={"name": marker})
    device.save_record("profile", "profile", build_profile())
    device.save_record("beneficiary", "mia", build_beneficiary(notes=marker))
    device.save_record("asset", "house", asset)
    device.save_record("document", "will", document)
    device.save_record("signed_copy", "first", signed_copy)
    assert device.put_file("signed-will", build_pdf(marker)).status_code == 204


def list_nonempty_tables(database):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if database.scalar(select(func.count()).select_from(table))
    ]


def list_stored_files(settings):
    return [path for path in settings.file_storage_directory.rglob("*") if path.is_file()]
