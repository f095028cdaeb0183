"""Validation of the part of an experience that a partner writes."""

from serata.errors import ApiError, FieldViolation, ValidationFailedError
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.runtime import get_now
from serata.schemas.partner_experiences import ExperienceBody
from serata.services.cities import get_city
from serata.services.content_policy import enforce_content_policy
from serata.services.hashtags import parse_hashtags
from serata.services.local_schedule import resolve_schedule


class StartInPastError(ApiError):
    code = "start_in_past"


class AddressRequiredError(ApiError):
    code = "address_required"


def parse_experience(body: ExperienceBody) -> Experience:
    """Return an unsaved `Experience` with the content of `body`, which may be incomplete.

    Raises the errors of the content policy, of hashtags and of `resolve_schedule`.
    """
    city, brief = get_city(body.city), body.brief
    texts = {
        "title": body.title,
        "description": body.description,
        "addressText": body.address_text,
        "brief.included": brief.included,
        "brief.rules": brief.rules,
        "brief.hashtags": brief.hashtags,
    }
    enforce_content_policy(texts, country_code=city.country_code)
    hashtags = parse_hashtags(brief.hashtags, field="brief.hashtags")
    experience = Experience(
        title=body.title,
        type=body.type,
        description=body.description,
        city_slug=city.slug,
        address_text=body.address_text or None,
        cover_name=body.cover_id,
        capacity=body.capacity,
        included=brief.included,
        rules=brief.rules,
        companion_allowed=brief.companion_allowed,
        stories_required=brief.stories_required,
        review_required=brief.review_required,
        hashtags=[tag for tag in hashtags if tag.casefold() != city.disclosure_hashtag.casefold()],
        arrival_window_min=brief.arrival_window_min,
    )
    start_at, end_at = resolve_schedule(body.date, body.start_time, body.end_time, city.zone_info)
    experience.set_schedule(start_at, end_at, city.zone_info)
    return experience


def require_publishable(experience: Experience) -> None:
    """Raise `ValidationFailedError` for an empty required text, or `StartInPastError`."""
    required_texts = {
        "title": experience.title,
        "description": experience.description,
        "brief.included": experience.included,
    }
    if empty_fields := [field for field, text in required_texts.items() if not text]:
        raise ValidationFailedError([FieldViolation(name, "required", {}) for name in empty_fields])
    if experience.start_at <= get_now():
        raise StartInPastError(f"start_at={experience.start_at} is not in the future", field="date")


def require_address(experience: Experience, partner: Partner) -> None:
    """Raise `AddressRequiredError` if `experience` has none and is outside the partner's city."""
    if experience.city_slug != partner.city_slug and experience.address_text is None:
        raise AddressRequiredError(
            f"address_text is required outside the partner's city_slug={partner.city_slug}",
            field="addressText",
        )
