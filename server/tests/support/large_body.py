CHUNK = b" " * 65_536


class LargeBody:
    """A 64 MiB request body that counts the bytes that the server reads."""

    size_bytes = 1024 * len(CHUNK)
    read_byte_count = 0

    async def __aiter__(self):
        while self.read_byte_count < self.size_bytes:
            self.read_byte_count += len(CHUNK)
            yield CHUNK
