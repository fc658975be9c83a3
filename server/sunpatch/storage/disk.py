import asyncio
import errno
import os
import shutil
import time
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from sunpatch.errors import ApiError, ErrorCode

TEMPORARY_DIRECTORY = ".incoming"
# Left free for PostgreSQL and the logs, which may share the disk.
RESERVED_BYTES = 256 * 1024 * 1024
FILE_SUFFIX = ".mp4"


class DiskBlobStore:
    """A BlobStore in one directory. Temporary files share its file system, so a rename commits."""

    def __init__(self, root: Path) -> None:
        self._root = root

    def prepare(self) -> None:
        """Create the directories, which only the server's user can read."""
        self._root.mkdir(mode=0o700, parents=True, exist_ok=True)
        (self._root / TEMPORARY_DIRECTORY).mkdir(mode=0o700, exist_ok=True)

    @asynccontextmanager
    async def create_temporary_path(self) -> AsyncIterator[Path]:
        path = self._root / TEMPORARY_DIRECTORY / f"{uuid4()}{FILE_SUFFIX}"
        storage_full = ApiError(ErrorCode.SERVER_STORAGE_FULL, "The storage directory is full")
        if (await asyncio.to_thread(shutil.disk_usage, self._root)).free < RESERVED_BYTES:
            raise storage_full
        try:
            yield path
        except Exception as error:
            if is_storage_full(error):
                raise storage_full from error
            raise
        finally:
            await remove_file(path)

    async def write_stream(self, temporary_path: Path, chunks: AsyncIterable[bytes]) -> None:
        async with aiofiles.open(temporary_path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)

    async def commit(self, temporary_path: Path, key: str) -> int:
        path = self._root / key
        size_bytes = await aiofiles.os.path.getsize(temporary_path)
        await asyncio.to_thread(flush_to_disk, temporary_path)
        await asyncio.to_thread(path.parent.mkdir, mode=0o700, exist_ok=True)
        await aiofiles.os.replace(temporary_path, path)
        await asyncio.to_thread(flush_to_disk, path.parent, self._root)
        return size_bytes

    async def find_path(self, key: str) -> Path | None:
        path = self._root / key
        return path if await aiofiles.os.path.isfile(path) else None

    async def delete(self, key: str) -> None:
        await remove_file(self._root / key)

    async def delete_directory(self, directory: str) -> None:
        await asyncio.to_thread(shutil.rmtree, self._root / directory, ignore_errors=True)

    async def list_directories(self) -> list[str]:
        names = await aiofiles.os.listdir(self._root)
        return [name for name in names if name != TEMPORARY_DIRECTORY]

    async def list_keys(self, directory: str, min_age_sec: float) -> list[str]:
        names = await asyncio.to_thread(list_old_files, self._root / directory, min_age_sec)
        return [f"{directory}/{name}" for name in names]

    async def delete_temporary_files(self, min_age_sec: float) -> None:
        for key in await self.list_keys(TEMPORARY_DIRECTORY, min_age_sec):
            await self.delete(key)


def is_storage_full(error: Exception) -> bool:
    """FFmpeg's errors carry an `errno` too, without all being an OSError."""
    return getattr(error, "errno", None) in (errno.ENOSPC, errno.EDQUOT)


async def remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


def flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def list_old_files(directory: Path, min_age_sec: float) -> list[str]:
    names = []
    for path in directory.glob(f"*{FILE_SUFFIX}"):
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime >= min_age_sec:
                names.append(path.name)
    return names
