import pytest
from httpx import AsyncClient

from tests.library.factories import build_text, build_topic

TOPICS = [
    build_topic(
        "asthma",
        category="respiratory",
        codes=["J45", "J46"],
        en=build_text("Asthma", "wheezing", summary="The airways narrow."),
        bg=build_text("Астма", "свирене в гърдите", summary="Бронхите се стесняват."),
    ),
    build_topic("allergy", en=build_text("Allergy", summary="It can trigger asthma or a rash.")),
    build_topic("anaemia", codes=["D64"], bg=build_text("Анемия")),
    build_topic("iron", codes=["D50"], en=build_text("Iron deficiency anaemia")),
    build_topic("diabetes", codes=["E11"], bg=build_text("Диабет", "кръвна захар")),
    build_topic("lumbago", codes=["M54.5"], en=build_text("Low back pain")),
    build_topic("sciatica", codes=["M54.3"]),
    build_topic("hepatitis-a", en=build_text("Hepatitis A"), bg=build_text("Хепатит А")),
    build_topic("hepatitis-b", en=build_text("Hepatitis B"), bg=build_text("Хепатит B")),
    build_topic("b12", en=build_text("Vitamin B12"), bg=build_text("Витамин B12")),
    build_topic("meniere", en=build_text("Ménière’s disease")),
    build_topic("covid", en=build_text("Covid-19", "rush")),
]


@pytest.fixture(autouse=True)
async def library(load_topics):
    await load_topics(*TOPICS)


@pytest.mark.parametrize("query", ["J45", "j45.0", "J450", "J45,0", "J 45", "J45.901", "J46", "J4"])
async def test_code_finds_its_topic(search_ids, query):
    assert await search_ids(query) == ["asthma"]


@pytest.mark.parametrize(("query", "expected"), [("Е11.9", "diabetes"), ("м54.3", "sciatica")])
async def test_code_in_cyrillic_letters_finds_its_topic(search_ids, query, expected):
    assert (await search_ids(query))[0] == expected


async def test_subcategory_finds_the_topic_of_its_category(search_ids):
    assert await search_ids("D50.9") == ["iron"]


async def test_exact_code_outranks_the_rest_of_its_category(search_ids):
    assert await search_ids("M54.3") == ["sciatica", "lumbago"]


@pytest.mark.parametrize("query", ["D51", "J44.9", "Q99.9"])
async def test_code_of_another_category_is_not_a_typo(search_ids, query):
    assert await search_ids(query) == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        (" Asthma ", "asthma"),
        ("АСТМА", "asthma"),
        ("астмата", "asthma"),
        ("ast", "asthma"),
        ("wheez", "asthma"),
        ("свирене", "asthma"),
        ("airways", "asthma"),
        ("what is asthma?", "asthma"),
        ("asthma treatment", "asthma"),
        ("allergies", "allergy"),
        ("pain in the back", "lumbago"),
        ("kravna zahar", "diabetes"),
        ("menieres", "meniere"),
        ("covid19", "covid"),
        ("витамин В12", "b12"),
        ("hepatitis b", "hepatitis-b"),
        ("хепатит Б", "hepatitis-b"),
    ],
)
async def test_keyword_ranks_its_topic_first(search_ids, query, expected):
    assert (await search_ids(query))[0] == expected


@pytest.mark.parametrize("query", ["astma", "ashtma", "asthmma", "azthma", "astm", "асма"])
async def test_one_typo_is_tolerated(search_ids, query):
    assert await search_ids(query) == ["asthma"]


async def test_known_word_is_not_treated_as_a_typo(search_ids):
    assert await search_ids("rash") == ["allergy"]


async def test_title_outranks_summary(search_ids):
    assert await search_ids("asthma") == ["asthma", "allergy"]


async def test_whole_title_outranks_a_longer_one(search_ids):
    assert await search_ids("anaemia") == ["anaemia", "iron"]


async def test_topic_with_every_word_ranks_first(search_ids):
    assert (await search_ids("anaemia iron"))[0] == "iron"


@pytest.mark.parametrize("query", ["%", "_", "%%%", "'", '"', "\\", "' OR 1=1 --", "\x00", "🙂"])
async def test_special_characters_are_not_operators(search_ids, query):
    assert await search_ids(query) == []


async def test_query_past_the_limit_is_rejected(client):
    response = await client.get("/library", params={"q": "a" * 201})

    assert (response.status_code, response.json()["fieldErrors"][0]["path"]) == (422, "q")


async def test_blank_query_lists_every_topic_by_title(client):
    items = (await client.get("/library", params={"q": " "})).json()["items"]

    assert [item["title"] for item in items] == sorted(
        topic["texts"]["en"]["title"] for topic in TOPICS
    )


async def test_topic_is_served_in_the_requested_language(client):
    response = await client.get("/library", params={"q": "wheezing", "language": "bg"})

    assert response.json()["items"] == [
        {
            "id": "asthma",
            "category": "respiratory",
            "title": "Астма",
            "summary": "Бронхите се стесняват.",
            "sourceUrl": "https://example.org/asthma",
            "code": "J45",
            "codes": ["J45", "J46"],
        }
    ]


async def test_untranslated_topic_is_served_in_another_language(client):
    response = await client.get("/library", params={"q": "sciatica", "language": "bg"})

    assert response.json()["items"][0]["title"] == "Sciatica"


async def test_search_term_is_not_logged(capfd, start_gateway, tls_certificate):
    gateway = await start_gateway(PYTHONUNBUFFERED="1")

    async with AsyncClient(verify=tls_certificate.client_context) as client:
        await client.get(f"{gateway.url}/library", params={"q": "wheezing"})
    gateway.process.terminate()
    gateway.process.wait()

    output = "".join(capfd.readouterr())
    assert "/library" in output
    assert "wheezing" not in output


async def test_empty_language_means_english(client):
    response = await client.get("/library?q=wheezing&language=")

    assert response.json()["items"][0]["title"] == "Asthma"
