from fastapi import UploadFile

from canoplan.errors import BodyTooLargeError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_TEXT_FIELDS_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + MAX_TEXT_FIELDS_BYTES


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read()
    if len(content) > MAX_FILE_BYTES:
        raise BodyTooLargeError(f"the file must be <= {MAX_FILE_BYTES} bytes, got {len(content)}")
    return content
