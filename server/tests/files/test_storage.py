from uuid import UUID

import boto3
import pytest
from moto import mock_aws

from heirwell.files.filesystem_storage import FilesystemStorage
from heirwell.files.s3_storage import S3Storage
from heirwell.files.storage import StorageError

USER_ID = UUID(int=1)
OTHER_USER_ID = UUID(int=2)


@pytest.fixture
def filesystem_storage(tmp_path):
    return FilesystemStorage(tmp_path / "files")


@pytest.fixture
def s3_storage(monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "testing")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "testing")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_IGNORE_CONFIGURED_ENDPOINT_URLS", "true")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="heirwell")
        yield S3Storage("heirwell")


@pytest.fixture(params=["filesystem_storage", "s3_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_read_returns_the_last_write(storage):
    storage.write_file(USER_ID, "will", b"first")
    storage.write_file(USER_ID, "will", b"second")

    assert storage.read_file(USER_ID, "will") == b"second"


def test_deleted_file_reads_as_none(storage):
    storage.write_file(USER_ID, "will", b"content")

    storage.delete_file(USER_ID, "will")

    assert storage.read_file(USER_ID, "will") is None


def test_deleting_what_does_not_exist_succeeds(storage):
    storage.delete_file(USER_ID, "will")
    storage.delete_user_files(USER_ID)

    assert storage.read_file(USER_ID, "will") is None


def test_deleting_a_users_files_leaves_those_of_others(storage):
    storage.write_file(USER_ID, "will", b"first")
    storage.write_file(OTHER_USER_ID, "will", b"second")

    storage.delete_user_files(USER_ID)

    assert storage.read_file(USER_ID, "will") is None
    assert storage.read_file(OTHER_USER_ID, "will") == b"second"


def test_write_removes_the_temporary_file_of_a_killed_process(filesystem_storage, tmp_path):
    user_directory = tmp_path / "files" / str(USER_ID)
    user_directory.mkdir(parents=True)
    (user_directory / "interrupted.tmp").write_bytes(b"partial")

    filesystem_storage.write_file(USER_ID, "will", b"content")

    assert [path.name for path in user_directory.iterdir()] == ["will"]


def test_missing_bucket_is_a_storage_error(s3_storage):
    with pytest.raises(StorageError):
        S3Storage("missing-bucket").read_file(USER_ID, "will")
