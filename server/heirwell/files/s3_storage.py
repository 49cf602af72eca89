from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from heirwell.files.storage import translate_errors

CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=5, retries={"total_max_attempts": 2})


class S3Storage:
    """Stores files in an S3-compatible bucket. boto3 reads its endpoint and keys from AWS_*."""

    def __init__(self, bucket: str) -> None:
        self._bucket = bucket
        self._client = boto3.client("s3", config=CLIENT_CONFIG)

    @translate_errors(BotoCoreError, ClientError)
    def write_file(self, user_id: UUID, key: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=f"{user_id}/{key}", Body=content)

    @translate_errors(BotoCoreError, ClientError)
    def read_file(self, user_id: UUID, key: str) -> bytes | None:
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=f"{user_id}/{key}")
        except self._client.exceptions.NoSuchKey:
            return None
        return response["Body"].read()

    @translate_errors(BotoCoreError, ClientError)
    def delete_file(self, user_id: UUID, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=f"{user_id}/{key}")

    @translate_errors(BotoCoreError, ClientError)
    def delete_user_files(self, user_id: UUID) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=f"{user_id}/"):
            # DeleteObjects would answer 200 even when some of its deletions fail.
            for stored_object in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])
