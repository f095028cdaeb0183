import pytest

from serata.services.hashtags import (
    MAX_HASHTAG_COUNT,
    InvalidHashtagError,
    TooManyHashtagsError,
    parse_hashtags,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("#CasaLumen, meniudeiarnă  #casalumen", ["#CasaLumen", "#meniudeiarnă"]),
        ("#vin#brânză;\n##2027_iarnă.", ["#vin", "#brânză", "#2027_iarnă"]),
        ("#Timișoara #Timişoara #timisoara", ["#Timișoara", "#timisoara"]),
        ("iarna\u0306 iarnă", ["#iarnă"]),
        ("#寿司 #vin🍷 #👩🏽‍🍳", ["#寿司", "#vin🍷", "#👩🏽‍🍳"]),
        (" # , . ", []),
    ],
)
def test_parses_distinct_hashtags_in_order(text, expected):
    assert parse_hashtags(text) == expected


@pytest.mark.parametrize("name", ["casa-lumen", "@casalumen", "casa.lumen", "<b>"])
def test_error_names_a_hashtag_with_punctuation(name):
    with pytest.raises(InvalidHashtagError) as raised:
        parse_hashtags(f"#vin {name}")

    assert raised.value.params["hashtag"] == name


def test_refuses_an_overlong_hashtag():
    with pytest.raises(InvalidHashtagError):
        parse_hashtags("a" * 61)


def test_limits_the_hashtag_count():
    text = " ".join(f"tag{index}" for index in range(MAX_HASHTAG_COUNT))

    assert len(parse_hashtags(text)) == MAX_HASHTAG_COUNT
    with pytest.raises(TooManyHashtagsError):
        parse_hashtags(f"{text} extra")
