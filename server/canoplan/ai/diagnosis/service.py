from canoplan.ai.diagnosis import treatments
from canoplan.ai.diagnosis.prompt import (
    MAX_PROBLEM_COUNT,
    MAX_TREATMENT_COUNT,
    DiagnosisOutput,
    ProblemOutput,
    build_diagnosis_prompt,
)
from canoplan.ai.diagnosis.schemas import DiagnosisForm, DiagnosisResponse, Problem, Treatment
from canoplan.ai.diagnosis.stage_warnings import get_stage_warning
from canoplan.ai.errors import InvalidModelOutputError, ModelRefusedError
from canoplan.ai.images import convert_image
from canoplan.ai.model import ModelClient
from canoplan.ai.uploads import read_upload


async def diagnose_photo(model: ModelClient, form: DiagnosisForm) -> DiagnosisResponse:
    image = await convert_image(await read_upload(form.photo))
    output = await model.generate_output(build_diagnosis_prompt(form, image), DiagnosisOutput)
    if output.outcome == "refused":
        raise ModelRefusedError("the model refused the diagnosis")
    problems = select_problems(output.problems) if output.outcome == "problems" else []
    return DiagnosisResponse(
        outcome=output.outcome,
        summary=treatments.remove_discouraged_sentences(output.summary),
        problems=[build_problem(problem, form) for problem in problems],
    )


def select_problems(problems: list[ProblemOutput]) -> list[ProblemOutput]:
    if not problems:
        raise InvalidModelOutputError("outcome 'problems' needs at least one problem")
    if not all(0 <= problem.confidence <= 1 for problem in problems):
        raise InvalidModelOutputError("confidence must be between 0 and 1")
    return sorted(problems, key=lambda item: item.confidence, reverse=True)[:MAX_PROBLEM_COUNT]


def build_problem(problem: ProblemOutput, form: DiagnosisForm) -> Problem:
    unique_ids = dict.fromkeys(item.lower() for item in problem.treatment_ids if item)
    treatment_ids = [item for item in unique_ids if not treatments.is_discouraged_id(item)]
    return Problem(
        name=problem.name,
        confidence=problem.confidence,
        how_to_confirm=treatments.remove_discouraged_sentences(problem.how_to_confirm),
        first_action=treatments.remove_discouraged_sentences(problem.first_action),
        treatments=[build_treatment(item, form) for item in treatment_ids[:MAX_TREATMENT_COUNT]],
    )


def build_treatment(treatment_id: str, form: DiagnosisForm) -> Treatment:
    entry = treatments.SUGGESTIBLE_TREATMENTS.get(treatment_id)
    authorization = entry.regions[form.region] if entry else treatments.UNKNOWN_AUTHORIZATION
    return Treatment(
        id=entry.id if entry else None,
        name=treatments.get_localized_name(entry, form.language)
        if entry
        else treatment_id.replace("-", " ").capitalize(),
        stage_warning=get_stage_warning(
            treatment_id, form.context.stage, form.context.days_to_harvest
        ),
        **authorization.model_dump(),
    )
