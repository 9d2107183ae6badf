"""What the model is asked to transcribe, and the shape of its reply."""

from collections.abc import Sequence
from typing import Literal

from canoplan.ai.grow_context import GrowMedium
from canoplan.ai.model import COMMON_INSTRUCTIONS, ModelOutput, Prompt
from canoplan.ai.recipe_import.schemas import DoseUnit, FeedingStage

INSTRUCTIONS = """\
Transcribe the nutrient feeding chart in `pastedText` or in the images. If there are several \
programs, take the first.
List one item for each week, in order; repeat a column that covers several weeks. Mark a week of \
plain water before harvest with is_flush.
Report each figure as printed, with its printed unit, and never convert. Use the unit "other" when \
none is printed or none of the listed units matches. `high` is null unless a range is printed.
Leave out a product in a week where its cell is empty, a dash or zero. Where a figure is printed \
but illegible or ambiguous, set `low` to null; never guess. `ph` and `ec` are null when not printed.
Keep brand and product names as printed.
The outcome is "no_chart" when there is no feeding chart, and "refused" when you cannot comply.
"""

EcUnit = Literal["ms_per_cm", "us_per_cm", "ppm_500", "ppm_700", "other"]


class PrintedRange(ModelOutput):
    low: float | None
    high: float | None


class PrintedEc(PrintedRange):
    unit: EcUnit


class PrintedDose(PrintedRange):
    product: str
    unit: DoseUnit


class PrintedWeek(ModelOutput):
    stage: FeedingStage
    is_flush: bool
    doses: list[PrintedDose]
    ph: PrintedRange | None
    ec: PrintedEc | None


class ChartOutput(ModelOutput):
    outcome: Literal["chart", "no_chart", "refused"]
    brand: str | None
    program: str | None
    medium: GrowMedium | None
    weeks: list[PrintedWeek]


def build_import_prompt(pasted_text: str | None, jpeg_images: Sequence[bytes]) -> Prompt:
    return Prompt(COMMON_INSTRUCTIONS + INSTRUCTIONS, {"pastedText": pasted_text}, jpeg_images)
