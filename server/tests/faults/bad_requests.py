"""Turns a valid request into bad ones: one value, one header or the whole body is replaced."""

import json
import random
from copy import deepcopy
from dataclasses import dataclass, replace
from urllib.parse import quote

from httpx import Request

MARKER = "REPLACED"
MEGABYTE = 1024 * 1024
BAD_STRINGS = [
    "",
    " ",
    "a\x00b",
    "\ud800",
    "a\r\nb: c",
    "\u202e\U0001f9ea\uffff",
    "'\"\\%_{0}{{x}}<b>",
    "../..",
    # Incompressible, so that it exceeds the size of an index entry.
    random.Random(0).randbytes(5000).hex(),
    "9" * 5000,
    "-1",
    "\u0663\u00b2",
    "0000-00-00",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59.999999Z",
    "9999-12-31T23:59:59-12:00",
]
BAD_JSON_VALUES = [
    *map(json.dumps, BAD_STRINGS),
    *["null", "true", "0", "-1", "0.5", "[]", "{}", "[null]", '{"\\u0000":1}', '{"\\ud800":1}'],
    *["NaN", "1e308", "1e999", "-1e999", str(2**53 - 1), str(2**63), "9" * 400, "9" * 5000],
    *("[" * depth + "]" * depth for depth in (150, 900, 100_000)),
    '{"a":' * 600 + "1" + "}" * 600,
]
BAD_HEADERS = [
    (b"authorization", b"Bearer \xff\xfe"),
    (b"authorization", b"Bearer W10.W10.W10"),
    (b"cookie", b'__Host-anamna_session=\xff; __Host-anamna_csrf="\\000; =;'),
    (b"accept-language", b"\xff;q=,,"),
    (b"host", b"[\xff:x"),
    (b"range", b"bytes=9-1,-"),
    (b"range", b"bytes=0-" + b"9" * 5000),
    (b"if-modified-since", b"Mon, 99 Jan 99999999999 00:00:00 GMT"),
    (b"content-type", b"multipart/form-data"),
    (b"content-type", b"multipart/form-data; boundary=x; charset=none"),
    (b"content-type", b"application/x-www-form-urlencoded"),
    (b"content-type", b"text/plain; charset=\xff"),
]
BAD_BODIES = [b"", b"\x00", b"\xff\xfe{", b"{", b"null", b"[]", b'"\\ud800"', b"[" * 100_000]


@dataclass(frozen=True)
class BadValue:
    """`location` starts with a field of `RouteCall`. `text` is JSON where the field is JSON."""

    location: tuple
    text: str

    def build_request(self, call, route):
        name, *keys = self.location
        part = replace_value(getattr(call, name), keys)
        request = replace(call, **{name: part}).build_request(route)
        marker, value = MARKER.encode(), self.text.encode(errors="surrogatepass")
        if name in ("body", "file"):
            marker = json.dumps(MARKER).encode()
        elif name != "file_name":
            value = quote(value, safe="").replace(".", "%2E").encode()
        url = request.url.copy_with(raw_path=request.url.raw_path.replace(marker, value))
        return copy_request(request, url=url, content=request.read().replace(marker, value))


@dataclass(frozen=True)
class BadHeader:
    name: bytes
    value: bytes

    def build_request(self, call, route):
        request = call.build_request(route)
        headers = [item for item in request.headers.raw if item[0].lower() != self.name]
        headers.append((self.name, self.value))
        return Request(request.method, request.url, headers=headers, content=request.read())


@dataclass(frozen=True)
class BadBody:
    content: bytes

    def build_request(self, call, route):
        request = call.build_request(route)
        return copy_request(request, url=request.url, content=self.content)


def copy_request(request, *, url, content):
    headers = {name: value for name, value in request.headers.items() if name != "content-length"}
    return Request(request.method, url, headers=headers, content=content)


def replace_value(value, keys):
    """Return a copy of `value` with `MARKER` at `keys`."""
    if not keys:
        return MARKER
    copy = deepcopy(value)
    copy[keys[0]] = replace_value(value[keys[0]], keys[1:])
    return copy


def list_locations(value, location):
    """Yield the location of everything that `value` contains, at any depth."""
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield (*location, key)
            yield from list_locations(value[key], (*location, key))


def list_bad_values(call):
    texts_by_field = {
        **dict.fromkeys(["path", "query", "form"], BAD_STRINGS),
        **dict.fromkeys(["body", "file"], BAD_JSON_VALUES),
    }
    return [
        *(
            BadValue(location, text)
            for name, texts in texts_by_field.items()
            for location in list_locations(getattr(call, name), (name,))
            for text in texts
        ),
        *(BadValue(("file_name",), text) for text in BAD_STRINGS if call.file_name),
    ]


def list_bad_envelopes(call):
    bodies = BAD_BODIES if call.body or call.form or call.file else []
    return [*(BadHeader(*header) for header in BAD_HEADERS), *map(BadBody, bodies)]
