"""Turns the bytes of a file into the entries of a Bundle."""

import json
from collections.abc import Iterator
from typing import Any, NamedTuple

from gateway.fhir.errors import BundleTooLargeError, NotBundleError, NotJsonError

MAX_BUNDLE_MEGABYTES = 50
MAX_BUNDLE_BYTES = MAX_BUNDLE_MEGABYTES * 1024 * 1024
MAX_ECHOED_CHARACTERS = 64

JsonObject = dict[str, Any]


class RawEntry(NamedTuple):
    path: str
    full_url: str
    resource: JsonObject


def get_string(element: Any, name: str) -> str:
    """Read a property of unvalidated JSON. Anything but a string counts as absent."""
    value = element.get(name) if isinstance(element, dict) else None
    return value.strip() if isinstance(value, str) else ""


def get_object(element: Any, name: str) -> JsonObject:
    value = element.get(name) if isinstance(element, dict) else None
    return value if isinstance(value, dict) else {}


def get_objects(element: JsonObject, name: str) -> list[JsonObject]:
    value = element.get(name)
    return [item for item in value if isinstance(item, dict)] if isinstance(value, list) else []


def remove_empty_properties(element: JsonObject) -> JsonObject:
    """FHIR forbids null and empty strings, but serializers write them for absent values."""
    return {name: value for name, value in element.items() if value is not None and value != ""}


def parse_bundle_json(content: bytes) -> JsonObject:
    if len(content) > MAX_BUNDLE_BYTES:
        raise BundleTooLargeError(f"The file exceeds {MAX_BUNDLE_MEGABYTES} MB.")
    try:
        # Calling the hook also lets the event loop's thread take the GIL during a long parse.
        root = json.loads(content, object_hook=remove_empty_properties)
    except (ValueError, RecursionError) as error:
        raise NotJsonError(f"The file is not valid JSON: {error}.") from None
    resource_type = get_string(root, "resourceType")[:MAX_ECHOED_CHARACTERS]
    if resource_type != "Bundle":
        found = f"its resourceType is {resource_type!a}" if resource_type else "no resourceType"
        raise NotBundleError(f"The file is not a FHIR Bundle: {found}.")
    bundle: JsonObject = root
    return bundle


def list_raw_entries(bundle: JsonObject, path_prefix: str = "") -> Iterator[RawEntry]:
    """Flatten nested bundles, such as the search results in a batch response."""
    entries = bundle.get("entry", [])
    if not isinstance(entries, list):
        raise NotBundleError(f"The file is not a FHIR Bundle: {path_prefix}entry is not an array.")
    for index, entry in enumerate(entries):
        path = f"{path_prefix}entry[{index}]"
        resource = get_object(entry, "resource")
        if resource.get("resourceType") == "Bundle":
            yield from list_raw_entries(resource, f"{path}.resource.")
        else:
            yield RawEntry(path, get_string(entry, "fullUrl"), resource)
