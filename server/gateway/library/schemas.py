from typing import Annotated, Literal

from pydantic import Field, HttpUrl, StringConstraints, UrlConstraints

from gateway.schemas import Identifier, Language, Name, Schema

TopicCategory = Literal[
    "general",
    "cardiovascular",
    "respiratory",
    "digestive",
    "endocrine",
    "blood",
    "musculoskeletal",
    "neurological",
    "mentalHealth",
    "infections",
    "skinAndAllergy",
    "urinary",
    "eyesAndEars",
    "cancer",
    "pregnancyAndChildren",
    "labTests",
    "vaccines",
]
DiagnosisCode = Annotated[
    str,
    StringConstraints(
        pattern=r"^\s*[A-Za-z][0-9][0-9A-Za-z](\.?[0-9A-Za-z]{1,4})?\s*$",
        strip_whitespace=True,
        to_upper=True,
    ),
]
Title = Annotated[Name, Field(max_length=200)]


class LibraryTopic(Schema):
    id: str
    category: TopicCategory
    title: str
    summary: str = Field(description="Plain text. A blank line separates paragraphs.")
    source_url: str
    code: str | None = Field(description="The first of `codes`.")
    codes: list[str]


class LibraryTopicList(Schema):
    items: list[LibraryTopic]


class TopicText(Schema):
    title: Title
    summary: Annotated[Name, Field(max_length=10_000)]
    synonyms: list[Title] = Field(default=[], max_length=100)


class TopicDefinition(Schema):
    """A topic as an import file gives it."""

    id: Identifier
    category: TopicCategory
    codes: list[DiagnosisCode] = Field(default=[], max_length=200)
    source_url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"])]
    texts: Annotated[dict[Language, TopicText], Field(min_length=1)]


class TopicFile(Schema):
    topics: Annotated[list[TopicDefinition], Field(min_length=1)]
