"""What the model is asked to diagnose, and the shape of its reply."""

from typing import Literal

from canoplan.ai.diagnosis.schemas import DiagnosisForm
from canoplan.ai.diagnosis.treatments import DISCOURAGED_INSTRUCTION, SUGGESTIBLE_TREATMENTS
from canoplan.ai.model import COMMON_INSTRUCTIONS, ModelOutput, Prompt, build_language_instruction

MAX_PROBLEM_COUNT = 3
MAX_TREATMENT_COUNT = 4
INSTRUCTIONS = f"""\
Diagnose the plant in the photo. `grow` describes its conditions and `potLabel` names its pot.
The outcome is "problems" when you see likely problems, "healthy" when you see none, \
"cannot_tell" when the photo is unclear or shows no plant, and "refused" when you cannot comply.
`summary` is one or two sentences; for "cannot_tell", say how to take a better photo.
List at most {MAX_PROBLEM_COUNT} common problems. For each, give a confidence from 0 to 1, a check \
that confirms it at home, and a first action that needs no pesticide.
Name pest and disease treatments only in `treatment_ids`, and never say whether one is legal. Pick \
up to {MAX_TREATMENT_COUNT}, or none, from these ids: {", ".join(SUGGESTIBLE_TREATMENTS)}.
"""


class ProblemOutput(ModelOutput):
    name: str
    confidence: float
    how_to_confirm: str
    first_action: str
    treatment_ids: list[str]


class DiagnosisOutput(ModelOutput):
    outcome: Literal["problems", "healthy", "cannot_tell", "refused"]
    summary: str
    problems: list[ProblemOutput]


def build_diagnosis_prompt(form: DiagnosisForm, jpeg_image: bytes) -> Prompt:
    language_instruction = build_language_instruction(form.language)
    return Prompt(
        instructions=COMMON_INSTRUCTIONS
        + INSTRUCTIONS
        + DISCOURAGED_INSTRUCTION
        + language_instruction,
        data={"grow": form.context, "potLabel": form.pot_label},
        jpeg_images=[jpeg_image],
    )
