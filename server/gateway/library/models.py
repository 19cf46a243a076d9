from typing import Any

from sqlalchemy import ARRAY, Double, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from gateway.database import Base


class Topic(Base):
    __tablename__ = "library_topics"

    id: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[str]
    codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    source_url: Mapped[str]
    # A `TopicText` for each language.
    texts: Mapped[dict[str, Any]]


class SearchTerm(Base):
    """The inverted index. `indexing.py` builds its rows."""

    __tablename__ = "library_search_terms"

    kind: Mapped[str] = mapped_column(primary_key=True)
    # Byte order makes a prefix a contiguous range, whatever the database's locale.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    topic_id: Mapped[str] = mapped_column(ForeignKey(Topic.id), primary_key=True, index=True)
    weight: Mapped[float] = mapped_column(Double)
