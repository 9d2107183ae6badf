def build_jpeg_bytes(size_bytes=100, fill=b"a"):
    """Return bytes with a JPEG signature, which is all that photo storage checks."""
    return b"\xff\xd8\xff".ljust(size_bytes, fill)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
