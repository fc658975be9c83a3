from collections.abc import AsyncIterable
from contextlib import AbstractAsyncContextManager
from pathlib import Path
from typing import Protocol


class BlobStore(Protocol):
    """Immutable files. A key is `<directory>/<name>`."""

    def prepare(self) -> None:
        """Called once when the server starts."""

    def create_temporary_path(self) -> AbstractAsyncContextManager[Path]:
        """Provide a local path whose file is deleted on exit, unless `commit` has moved it.

        Raises server_storage_full if there is no space, on entry or within the block.
        """

    async def write_stream(self, temporary_path: Path, chunks: AsyncIterable[bytes]) -> None: ...

    async def commit(self, temporary_path: Path, key: str) -> int:
        """Publish the file durably and atomically, and return its size in bytes."""

    async def find_path(self, key: str) -> Path | None:
        """Return a local path for reading, or None if `key` does not exist."""

    async def delete(self, key: str) -> None: ...

    async def delete_directory(self, directory: str) -> None: ...

    async def list_directories(self) -> list[str]: ...

    async def list_keys(self, directory: str, min_age_sec: float) -> list[str]: ...

    async def delete_temporary_files(self, min_age_sec: float) -> None:
        """Delete what a crashed process left behind."""
