import html
import json
from pathlib import Path

import pytest

from serata.runtime import get_settings

LOCALES_DIRECTORY = Path(__file__).parents[3] / "locales"
EACH_LANGUAGE = pytest.mark.parametrize("language", ["en", "ro"])


@EACH_LANGUAGE
@pytest.mark.parametrize("path", ["/privacy", "/guidelines", "/account-deletion"])
def test_page_names_the_operator_without_sign_in(client, path, language):
    page = client.get(path, lang=language).text

    assert f'<html lang="{language}">' in page
    assert "Serata Demo SRL" in page
    assert "mailto:hello@example.com" in page


@pytest.mark.parametrize(
    ("query", "accepted_languages", "expected_language"),
    [
        ("", "ro-RO,ro;q=0.9,en;q=0.8", "ro"),
        ("", "de", "en"),
        ("?lang=en", "ro", "en"),
        ("?lang=../email", "ro", "ro"),
    ],
)
def test_language_comes_from_the_query_and_then_the_browser(
    client, query, accepted_languages, expected_language
):
    headers = {"Accept-Language": accepted_languages}

    page = client.send_request("GET", f"/privacy{query}", headers=headers).text

    assert f'<html lang="{expected_language}">' in page


def test_operator_name_is_escaped(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "operator_name", "Pop & <Fiii>")

    assert "Pop &amp; &lt;Fiii&gt;" in client.get("/privacy").text


@EACH_LANGUAGE
def test_guidelines_have_the_apps_wording(client, language):
    locale = json.loads((LOCALES_DIRECTORY / language / "help.json").read_text(encoding="utf-8"))
    sections = [*locale["guidelines"]["rules"].values(), locale["guidelines"]["enforcement"]]

    page = " ".join(html.unescape(client.get("/guidelines", lang=language).text).split())

    assert [text for section in sections for text in section.values() if text not in page] == []
