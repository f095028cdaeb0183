import pytest

from serata.models.notification import NotificationKind
from serata.models.user import Language, UserStatus
from serata.services.notification_policy import NotificationCategory
from serata.services.notifications import notify_users
from serata.services.unsubscribe import build_unsubscribe_url
from tests.support.factories import create_experience, create_user
from tests.support.mail import deliver_emails


def build_url(user):
    return build_unsubscribe_url(user.id, NotificationCategory.REMINDERS)


def test_one_click_request_to_the_header_turns_off_only_that_toggle(client):
    user = create_user()
    kind = NotificationKind.RATING_REMINDER
    notify_users([user.id], kind, experience_id=create_experience().id)
    (message,) = deliver_emails()

    response = client.send_request(
        "POST", message["List-Unsubscribe"].strip("<>"), data={"List-Unsubscribe": "One-Click"}
    )

    assert "unsubscribed" in response.text
    assert (user.notify_reminders, user.notify_confirmations) == (False, True)


def test_opening_the_link_only_shows_a_form(client):
    user = create_user(language=Language.RO)

    response = client.get(build_url(user))

    assert "<button>Dezabonează-mă</button>" in response.text
    assert user.notify_reminders is True


@pytest.mark.parametrize(
    "alter_url",
    [lambda url: url[:-1], lambda url: f"{url}ș", lambda url: url.replace("reminders", "invites")],
)
def test_altered_link_changes_nothing_and_explains(client, alter_url):
    user = create_user()

    response = client.post(alter_url(build_url(user)))

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert (user.notify_reminders, user.notify_invites) == (True, True)


def test_link_of_a_deleted_account_returns_404(client):
    assert client.post(build_url(create_user(status=UserStatus.DELETED))).status_code == 404
