"""Indexes a Bundle's entries and resolves the references between them."""

import json
import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from urllib.parse import unquote

from gateway.fhir.dates import parse_date
from gateway.fhir.parsing import (
    JsonObject,
    get_object,
    get_objects,
    get_string,
    list_raw_entries,
    parse_bundle_json,
)

TYPE_NAME = re.compile(r"[A-Z][A-Za-z]{1,63}")
RESTFUL_URL = re.compile(r"(?P<base>https?://.+/)(?P<relative_url>[A-Z][A-Za-z]+/[^/]+)")
VERSION_SUFFIX = re.compile(r"/_history/[^/]+$")
UNKNOWN_TYPE = "Unknown"


def read_instant(element: JsonObject, name: str) -> datetime | None:
    with suppress(ValueError):
        return parse_date(element.get(name)).instant
    return None


def get_identifier_token(identifier: JsonObject) -> str:
    return f"{get_string(identifier, 'system')}|{get_string(identifier, 'value')}"


@dataclass(eq=False)
class Entry:
    """A resource as unvalidated JSON. Mappers validate the elements that they read."""

    bundle: "Bundle" = field(repr=False)
    path: str
    full_url: str
    data: JsonObject = field(repr=False)
    container: "Entry | None" = None

    @cached_property
    def type(self) -> str:
        name = get_string(self.data, "resourceType")
        return name if TYPE_NAME.fullmatch(name) else UNKNOWN_TYPE

    @cached_property
    def id(self) -> str:
        value = self.data.get("id")
        return str(value) if isinstance(value, str | int) else ""

    @cached_property
    def contained(self) -> dict[str, "Entry"]:
        entries = (
            Entry(self.bundle, f"{self.path}.contained[{index}]", "", resource, container=self)
            for index, resource in enumerate(get_objects(self.data, "contained"))
        )
        return {entry.id or entry.path: entry for entry in entries}

    @property
    def updated_at(self) -> datetime | None:
        return read_instant(get_object(self.data, "meta"), "lastUpdated") or self.bundle.timestamp

    @property
    def source_key(self) -> str:
        """The key that identifies this resource in every export from its source."""
        if self.container:
            return f"{self.bundle.get_unique_key(self.container)}#{self.id or self.path}"
        if RESTFUL_URL.fullmatch(self.full_url):
            return self.full_url
        if self.id:
            # An id such as "1" is unique only within a source, which its patient id stands for.
            return f"{self.bundle.patient_id}/{self.type}/{self.id}"
        if "identifier" in self.data:
            # The reports of one order can share an identifier, and differ in code.
            parts = [self.type, self.data["identifier"], self.data.get("code")]
            return json.dumps(parts, sort_keys=True)
        return self.bundle_key

    @property
    def bundle_key(self) -> str:
        """The key of this resource within this bundle. Entries that share it are versions."""
        if self.full_url or self.id:
            return f"{self.type} {self.full_url} {self.id}"
        return json.dumps(self.data, sort_keys=True)

    def list_aliases(self) -> Iterator[str]:
        """Yield each reference that can mean this entry."""
        yield self.full_url
        for local_id in (self.id, re.split("[:/]", self.full_url)[-1]):
            if local_id:
                yield from (local_id, f"{self.type}/{local_id}", f"urn:uuid:{local_id}")
        for identifier in get_objects(self.data, "identifier"):
            if value := get_string(identifier, "value"):
                yield f"?identifier={get_identifier_token(identifier)}"
                yield f"{self.type}?identifier={get_identifier_token(identifier)}"
                yield f"{self.type}?identifier={value}"

    def resolve(self, reference: JsonObject) -> "Entry | None":
        """Return the target of a Reference in this resource, or None if the bundle lacks it."""
        root = self.container or self
        url = VERSION_SUFFIX.sub("", get_string(reference, "reference"))
        if url.startswith("#"):
            return root if url == "#" else root.contained.get(url[1:])

        find_entry = self.bundle.find_entry
        own_url = RESTFUL_URL.fullmatch(root.full_url)
        target = find_entry(own_url["base"] + url) if own_url else None
        target = target or find_entry(url) or find_entry(unquote(url))
        if not target and (absolute_url := RESTFUL_URL.fullmatch(url)):
            candidate = find_entry(absolute_url["relative_url"])
            # An entry with another server's URL is another resource, whatever its id.
            if candidate and not RESTFUL_URL.fullmatch(candidate.full_url):
                target = candidate
        if target or "identifier" not in reference:
            return target
        token = get_identifier_token(get_object(reference, "identifier"))
        return find_entry(f"{get_string(reference, 'type')}?identifier={token}")


class Bundle:
    def __init__(self, content: bytes) -> None:
        root = parse_bundle_json(content)
        self.timestamp = read_instant(root, "timestamp")
        self.entries, self.duplicates = select_latest_versions(
            [Entry(self, *raw_entry) for raw_entry in list_raw_entries(root)]
        )
        self.entries_by_type: dict[str, list[Entry]] = defaultdict(list)
        # None marks an alias that several entries share.
        self.entries_by_alias: dict[str, Entry | None] = {"": None}
        for entry in self.entries:
            self.entries_by_type[entry.type].append(entry)
            for alias in entry.list_aliases():
                if self.entries_by_alias.setdefault(alias, entry) is not entry:
                    self.entries_by_alias[alias] = None

    def find_entry(self, alias: str) -> Entry | None:
        return self.entries_by_alias.get(alias)

    @cached_property
    def patient_id(self) -> str:
        """The patient's id in the source system, also when no entry is the Patient."""
        urls = [entry.id or entry.full_url for entry in self.entries_by_type["Patient"]]
        urls += [get_string(get_subject(entry), "reference") for entry in self.entries]
        url = next(filter(None, urls), "")
        return re.split("[:/]", VERSION_SUFFIX.sub("", url))[-1]

    @cached_property
    def source_key_counts(self) -> Counter[str]:
        return Counter(entry.source_key for entry in self.entries)

    def get_unique_key(self, entry: Entry) -> str:
        key = entry.source_key
        return key if self.source_key_counts[key] <= 1 else f"{key} {entry.bundle_key}"


def get_subject(entry: Entry) -> JsonObject:
    return get_object(entry.data, "subject") or get_object(entry.data, "patient")


def select_latest_versions(entries: list[Entry]) -> tuple[list[Entry], list[Entry]]:
    """Return the latest version of each resource, and the other versions."""
    latest: dict[str, Entry] = {}
    duplicates = []
    for entry in entries:
        kept = latest.setdefault(entry.bundle_key, entry)
        if kept is entry:
            continue
        # Without dates the first one stays: a history bundle lists the newest version first.
        if entry.updated_at and kept.updated_at and entry.updated_at > kept.updated_at:
            latest[entry.bundle_key], entry = entry, kept
        duplicates.append(entry)
    return list(latest.values()), duplicates
