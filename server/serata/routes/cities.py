from serata.http.access import PUBLIC
from serata.http.router import Router
from serata.schemas.cities import CityList
from serata.services import cities

router = Router("cities")


@router.get("/cities", PUBLIC)
def list_cities() -> CityList:
    """List the cities in which Serata operates."""
    return CityList(items=cities.list_cities())
