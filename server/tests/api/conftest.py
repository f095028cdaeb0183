import pytest

from tests.support.factories import create_creator, create_partner


@pytest.fixture
def creator(app):
    return create_creator()


@pytest.fixture
def partner(app):
    return create_partner()


@pytest.fixture
def owner(client, partner):
    """A client that is signed in as the owner of `partner`."""
    return client.sign_in(partner)
