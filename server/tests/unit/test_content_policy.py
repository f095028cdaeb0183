import pytest

from serata.errors import FieldViolation
from serata.services.content_policy import (
    ContactDetailsError,
    PaymentOfferError,
    enforce_content_policy,
    find_contact_details,
)


@pytest.mark.parametrize(
    "phrase",
    [
        "0712 034 567",
        "+40 712.034.567",
        "0712-034-567",
        "0712034567",
        "0040712034567",
        "07.12.03.45.67",
        "0 7 1 2 0 3 4 5 6 7",
        "０７１２０３４５６７",
        "0712\u200b034567",
        "(021) 312 3456",
        "+44 20 7946 0123",
        "wa.me/40712034567",
        "chat.whatsapp.com/AbC123",
        "t.me/casalumen",
        "m.me/casalumen",
        "ig.me/m/casalumen",
        "viber://chat?number=1",
        "rezervari@example.com",
        "Rezervări.Lumen+vip@mail.example.ro",
        "rezervari [at] example [dot] com",
        "rezervari(at)example.com",
        "rezervari arond example punct ro",
        "casalumen @ gmail.com",
        "casalumen at gmail dot com",
        "DM us on Instagram @casa.lumen",
        "Scrie-ne în privat la @casalumen",
        "mesaj pe insta: @casalumen",
    ],
)
def test_finds_contact_details_as_typed(phrase):
    assert find_contact_details(f"Scrie-ne: {phrase}. Mulțumim!", "RO") == phrase


@pytest.mark.parametrize(
    "text",
    [
        "07.03.2027",
        "07:30-09:00",
        "07.30-09.00",
        "07.03.2027 19:00",
        "07.03.2027 - 09.03.2027",
        "2027-03-07 07:30",
        "12.500",
        "1.200.000 de vizualizări",
        "Str. Lipscani 21, bl. 3, ap. 12, 011996",
        "CUI RO21345678",
        "Recoltele 2019 2020 2021",
        "Tag @casalumen in each Story",
        "Tag @casa.lumen and @chef.andrei",
        "Etichetează-ne:@casa.lumen",
        "Dinner @ 19.30",
        "Follow us on Instagram @casa.lumen",
        "See the menu at casalumen.ro",
        "Meniul: https://casalumen.ro/meniu",
        "about.me/casalumen",
        "Telefoanele pe silențios, fără WhatsApp la masă",
    ],
)
def test_allows_text_without_contact_details(text):
    assert find_contact_details(text, "RO") is None


def test_reads_a_national_number_by_country_code():
    assert find_contact_details("Call (202) 555-0143", "US") == "(202) 555-0143"
    assert find_contact_details("Call (202) 555-0143", "RO") is None


@pytest.mark.parametrize(
    ("text", "error_type", "phrase"),
    [
        ("Vino, vei fi plătită", PaymentOfferError, "vei fi plătită"),
        ("Sună la 0712 034 567", ContactDetailsError, "0712 034 567"),
    ],
)
def test_error_names_the_field_and_the_phrase(text, error_type, phrase):
    fields = {"title": "Cină de iarnă", "description": None, "brief.rules": text}

    with pytest.raises(error_type) as raised:
        enforce_content_policy(fields, country_code="RO")

    expected = FieldViolation("brief.rules", error_type.code, {"phrase": phrase})
    assert raised.value.violations == [expected]
