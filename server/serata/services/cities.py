from flask import current_app
from sqlalchemy import select

from serata.database import db
from serata.errors import ApiError
from serata.models.city import City
from serata.schemas.cities import CityView, NewCity


class UnknownCityError(ApiError):
    code = "unknown_city"


def add_city(city: NewCity) -> None:
    db.session.add(
        City(
            slug=city.slug,
            name=city.name,
            country_code=city.country_code,
            time_zone=city.time_zone.key,
            disclosure_hashtag=f"#{city.disclosure_hashtag.removeprefix('#')}",
        )
    )


def list_cities() -> list[CityView]:
    cities = db.session.scalars(select(City).order_by(City.country_code, City.name))
    return [CityView.model_validate(city, from_attributes=True) for city in cities]


def get_city(slug: str, *, field: str = "city") -> CityView:
    """Return the city with `slug`. Raises `UnknownCityError` for `field` if there is none.

    Cities are added but never changed, so each process keeps those that it has read.
    """
    cache: dict[str, CityView] = current_app.extensions.setdefault("city_cache", {})
    if slug not in cache:
        with db.session.no_autoflush:
            cache.update((city.slug, city) for city in list_cities())
    if slug not in cache:
        raise UnknownCityError(f"no city has slug={slug!r}", field=field)
    return cache[slug]
