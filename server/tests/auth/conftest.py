import pytest

from heirwell.auth.facebook import FacebookTokenVerifier
from heirwell.auth.google import GoogleTokenVerifier
from tests.support.providers import FacebookStub, GoogleStub


@pytest.fixture
def google(httpserver, services):
    """A Google stub, with the app's real verifier pointed at it."""
    stub = GoogleStub(httpserver)
    services.token_verifiers["google"] = GoogleTokenVerifier([stub.CLIENT_ID], stub.key_set_url)
    return stub


@pytest.fixture
def facebook(httpserver, services):
    """A Facebook stub, with the app's real verifier pointed at it."""
    stub = FacebookStub(httpserver)
    verifier = FacebookTokenVerifier(stub.APP_ID, stub.APP_SECRET, stub.graph_url)
    services.token_verifiers["facebook"] = verifier
    return stub
