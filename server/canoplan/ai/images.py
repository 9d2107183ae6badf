"""Converts an uploaded image to a JPEG of bounded size, without metadata."""

from io import BytesIO

from anyio import CapacityLimiter, to_thread
from PIL import Image, ImageOps, UnidentifiedImageError

from canoplan.ai.errors import CorruptFileError, ImageTooLargeError
from canoplan.errors import UnsupportedFileTypeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 64_000_000
MAX_EDGE_PIXELS = 2048
JPEG_QUALITY = 85

# A decoded image can take hundreds of megabytes.
decoder_limiter = CapacityLimiter(2)


async def convert_image(content: bytes) -> bytes:
    return await to_thread.run_sync(reencode_image, content, limiter=decoder_limiter)


def reencode_image(content: bytes) -> bytes:
    size_error = ImageTooLargeError(f"the image must have <= {MAX_INPUT_PIXELS} pixels")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_INPUT_PIXELS:
                raise size_error
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            return encode_jpeg(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise size_error from error
    except UnidentifiedImageError as error:
        raise UnsupportedFileTypeError("an image must be a JPEG, PNG or WebP file") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptFileError("the image cannot be decoded") from error


def encode_jpeg(image: Image.Image) -> bytes:
    """Draw `image` on a new white canvas, which drops its metadata and its transparency."""
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
