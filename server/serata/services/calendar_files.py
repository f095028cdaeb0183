from datetime import datetime
from urllib.parse import urlsplit

from icalendar import Calendar, Event

from serata.runtime import get_now, get_settings
from serata.services.cities import get_city
from serata.services.pending_emails import PendingEmail

_SEQUENCE_EPOCH = datetime.fromisoformat("2026-01-01T00:00Z")


def build_calendar_file(pending: PendingEmail) -> str:
    """Return an .ics file whose event replaces any earlier one for the same experience."""
    now = get_now()
    city = get_city(pending.city_slug)
    host = urlsplit(get_settings().public_url).hostname
    event = Event()
    event.add("uid", f"experience-{pending.experience_id}@{host}")
    # A calendar keeps the version with the highest sequence, which is a 32-bit integer.
    event.add("sequence", int((now - _SEQUENCE_EPOCH).total_seconds()))
    event.add("dtstamp", now)
    event.add("dtstart", pending.start_at)
    event.add("dtend", pending.end_at)
    event.add("summary", pending.title)
    event.add("location", f"{pending.partner_name}, {pending.address_text}, {city.name}")
    calendar = Calendar()
    calendar.add("prodid", "-//Serata//Experiences//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content.decode()
