from flask.testing import FlaskClient

from tests.support.builders import build_stamp


class Device(FlaskClient):
    """A test client that sends a session token, with the app's sync calls."""

    def __init__(self, app, token, user):
        super().__init__(app, app.response_class)
        self.token = token
        self.user = user
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        self._write_count = 0

    @classmethod
    def sign_in(cls, app, provider_token):
        """Start a session. A `provider_token` that is an e-mail address becomes the user's."""
        body = {"provider": "google", "token": provider_token}
        return cls(app, **app.test_client().post("/auth/oauth", json=body).json)

    def put_record(self, record_type, record_id, data, updated_at=None):
        """Return the response. The default stamp is later than this device's previous one."""
        body = {"updatedAt": updated_at or self._build_next_stamp(), "data": data}
        return self.put(f"/records/{record_type}/{record_id}", json=body)

    def save_record(self, record_type, record_id, data, updated_at=None):
        """Return the winning change of a save that must be valid."""
        response = self.put_record(record_type, record_id, data, updated_at)
        assert response.status_code == 200, response.json
        return response.json

    def delete_record(self, record_type, record_id, updated_at=None):
        query = {"updatedAt": updated_at or self._build_next_stamp()}
        return self.delete(f"/records/{record_type}/{record_id}", query_string=query)

    def pull_changes(self, since_revision=0):
        return self.get(f"/records?sinceRevision={since_revision}").json["changes"]

    def put_file(self, key, content):
        return self.put(f"/files/{key}", data=content, content_type="application/pdf")

    def _build_next_stamp(self):
        self._write_count += 1
        return build_stamp(self._write_count)
