"""Renders a PDF's pages to JPEG, since not every model server accepts a PDF."""

import pypdfium2
from anyio import BrokenWorkerProcess, CapacityLimiter, to_process
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from canoplan.ai.errors import CorruptFileError, EncryptedPdfError, TooManyPagesError
from canoplan.ai.images import MAX_EDGE_PIXELS, encode_jpeg

PDF_SIGNATURE = b"%PDF-"
MAX_PDF_PAGES = 10

renderer_limiter = CapacityLimiter(2)


async def convert_pdf(content: bytes) -> list[bytes]:
    """Render in a child process: PDFium is not thread-safe, and a timeout must stop it."""
    try:
        return await to_process.run_sync(
            render_pages, content, cancellable=True, limiter=renderer_limiter
        )
    except BrokenWorkerProcess as error:
        raise CorruptFileError("the PDF crashed the renderer") from error


def render_pages(content: bytes) -> list[bytes]:
    try:
        with pypdfium2.PdfDocument(content) as document:
            page_count = len(document)
            if page_count > MAX_PDF_PAGES:
                raise TooManyPagesError(f"page_count must be <= {MAX_PDF_PAGES}, got {page_count}")
            return [
                encode_jpeg(page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil())
                for page in document
            ]
    except pypdfium2.PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise EncryptedPdfError("the PDF is encrypted") from error
        raise CorruptFileError("the PDF cannot be read") from error
