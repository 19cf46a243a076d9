import asyncio
import json

import pytest

from gateway.library.topic_files import BUNDLED_TOPICS_DIRECTORY, InvalidTopicsError, read_topics
from tests.library.factories import build_text, build_topic
from tests.support.processes import run_module


@pytest.fixture
def write_topics(tmp_path):
    def write_file(*topics, encoding="utf-8"):
        path = tmp_path / "topics.json"
        path.write_text(json.dumps({"topics": topics}, ensure_ascii=False), encoding=encoding)
        return path

    return write_file


@pytest.fixture
def import_topics(environment):
    return lambda *paths: run_module(
        "gateway.cli", "import-topics", *paths, environment=environment
    )


async def test_command_loads_the_bundled_topics(import_topics, search_ids):
    import_topics().check_returncode()

    assert await search_ids("J45") == ["asthma"]


async def test_command_replaces_the_library_with_a_file(
    load_topics, import_topics, write_topics, search_ids
):
    await load_topics(build_topic("asthma"))

    result = import_topics(write_topics(build_topic("gout")))

    assert result.stdout == "Topics imported: 1. Topics removed: 1.\n"
    assert await search_ids() == ["gout"]


async def test_bad_file_changes_nothing(load_topics, import_topics, write_topics, search_ids):
    await load_topics(build_topic("asthma"))

    result = import_topics(write_topics(build_topic("gout"), build_topic("flu", codes=["flu"])))

    assert result.returncode == 1
    assert await search_ids() == ["asthma"]


async def test_repeated_import_changes_nothing(load_topics, client):
    await load_topics(build_topic("asthma"), build_topic("gout"))
    expected = (await client.get("/library")).json()

    await load_topics(build_topic("asthma"), build_topic("gout"))

    assert (await client.get("/library")).json() == expected


async def test_concurrent_imports_leave_one_library(load_topics, search_ids):
    await asyncio.gather(load_topics(build_topic("asthma")), load_topics(build_topic("gout")))

    assert await search_ids() in (["asthma"], ["gout"])


async def test_removed_synonym_no_longer_matches(load_topics, search_ids):
    await load_topics(build_topic(en=build_text("Asthma", "wheezing")))

    await load_topics(build_topic(en=build_text("Asthma")))

    assert await search_ids("wheezing") == []


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"codes": ["45J"]}, "topics.1.codes.0"),
        ({"category": "lungs"}, "topics.1.category"),
        ({"sourceUrl": "http://example.org"}, "topics.1.sourceUrl"),
        ({"texts": {}}, "topics.1.texts"),
        ({"texts": {"en": {"title": "Flu"}}}, "topics.1.texts.en.summary"),
        ({"texts": {"de": build_text("Grippe")}}, "topics.1.texts.de"),
        ({"en": build_text("Flu\x00")}, "topics.1.texts.en.title"),
        ({"synonym": []}, "topics.1.synonym"),
    ],
)
def test_error_names_the_topic_and_field(write_topics, overrides, expected_path):
    path = write_topics(build_topic("gout"), build_topic("flu", **overrides))

    with pytest.raises(InvalidTopicsError, match=rf"{expected_path}: .*\(id 'flu'\)"):
        read_topics(path)


def test_duplicate_id_is_rejected(write_topics):
    with pytest.raises(InvalidTopicsError, match="2 topics have the id 'flu'"):
        read_topics(write_topics(build_topic("flu"), build_topic("flu")))


@pytest.mark.parametrize(
    ("content", "expected"),
    [("{\n,", "line 2"), ("[]", '"topics" list'), ('{"topics": []}', "at least 1 item")],
)
def test_malformed_file_is_rejected_with_the_cause(tmp_path, content, expected):
    path = tmp_path / "topics.json"
    path.write_text(content)

    with pytest.raises(InvalidTopicsError, match=expected):
        read_topics(path)


def test_missing_file_is_rejected(tmp_path):
    with pytest.raises(InvalidTopicsError, match="No such file"):
        read_topics(tmp_path / "missing.json")


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_with_a_byte_order_mark_is_read(write_topics, encoding):
    path = write_topics(build_topic(bg=build_text("Астма")), encoding=encoding)

    assert read_topics(path)[0].texts["bg"].title == "Астма"


def test_bundled_library_has_100_topics_in_both_languages():
    topics = read_topics(BUNDLED_TOPICS_DIRECTORY)

    assert len(topics) >= 100
    assert [topic.id for topic in topics if set(topic.texts) != {"en", "bg"}] == []
