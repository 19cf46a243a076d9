"""The files in ATTACHMENT_DIRECTORY, each named by its attachment's id."""

import hashlib
import os
import re
import unicodedata
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from typing import NamedTuple

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from starlette.concurrency import run_in_threadpool

from gateway.documents.schemas import Attachment
from gateway.errors import InvalidRequestError
from gateway.schemas import FieldError

CHUNK_BYTE_COUNT = 1024 * 1024
# The phone saves the file under its name, and file systems allow 255 bytes.
MAX_STEM_BYTE_COUNT = 200
DEFAULT_STEM = "attachment"
# Control characters, direction overrides (which can disguise an extension) and lone surrogates.
UNPRINTABLE_CATEGORIES = {"Cc", "Cf", "Cs"}
KNOWN_EXTENSION = re.compile(r"\.(pdf|jpe?g|png)$", re.IGNORECASE)


class FileFormat(NamedTuple):
    signature: bytes
    content_type: str
    extension: str


FILE_FORMATS = [
    FileFormat(b"%PDF-", "application/pdf", ".pdf"),
    FileFormat(b"\xff\xd8\xff", "image/jpeg", ".jpg"),
    FileFormat(b"\x89PNG\r\n\x1a\n", "image/png", ".png"),
]


@dataclass(frozen=True)
class StagedFile:
    attachment: Attachment
    temporary_path: Path


def get_file_path(directory: Path, attachment_id: str) -> Path:
    # The two-character prefix spreads the files over 256 subdirectories.
    return directory / attachment_id[:2] / attachment_id


def detect_file_format(first_chunk: bytes) -> FileFormat:
    for file_format in FILE_FORMATS:
        if first_chunk.startswith(file_format.signature):
            return file_format
    message = "The content is not PDF, JPEG or PNG" if first_chunk else "The file is empty"
    raise InvalidRequestError(FieldError(path="file", message=message))


def build_file_name(uploaded_name: str, file_format: FileFormat) -> str:
    """Return the name to display: no directory, and the extension that the content has."""
    printable_name = "".join(
        character
        for character in unicodedata.normalize("NFC", PureWindowsPath(uploaded_name).name)
        if unicodedata.category(character) not in UNPRINTABLE_CATEGORIES
    )
    stem = KNOWN_EXTENSION.sub("", printable_name.strip())
    stem = stem.encode()[:MAX_STEM_BYTE_COUNT].decode(errors="ignore").strip(". ")
    return (stem or DEFAULT_STEM) + file_format.extension


async def remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


@asynccontextmanager
async def stage_file(
    upload: UploadFile, *, document_id: str, directory: Path
) -> AsyncIterator[StagedFile]:
    """Stream `upload` to a temporary file, which is removed on exit unless it was published."""
    chunk = await upload.read(CHUNK_BYTE_COUNT)
    file_format = detect_file_format(chunk)
    # The id depends on the document and the content alone, so a repeated upload adds nothing.
    digest = hashlib.sha256(document_id.encode() + b"\0")
    temporary_path = directory / f"{uuid.uuid4().hex}.tmp"
    await aiofiles.os.makedirs(directory, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            while chunk:
                digest.update(chunk)
                await file.write(chunk)
                chunk = await upload.read(CHUNK_BYTE_COUNT)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
            byte_count = await file.tell()
        attachment = Attachment(
            id=digest.hexdigest(),
            file_name=build_file_name(upload.filename or "", file_format),
            content_type=file_format.content_type,
            byte_count=byte_count,
        )
        yield StagedFile(attachment, temporary_path)
    finally:
        await remove_file(temporary_path)


async def publish_file(staged_file: StagedFile, *, directory: Path) -> None:
    path = get_file_path(directory, staged_file.attachment.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    await aiofiles.os.replace(staged_file.temporary_path, path)
