from canoplan.ai.errors import ModelRefusedError, NoChartFoundError
from canoplan.ai.images import convert_image
from canoplan.ai.model import ModelClient
from canoplan.ai.recipe_import.conversion import convert_chart
from canoplan.ai.recipe_import.pdf import PDF_SIGNATURE, convert_pdf
from canoplan.ai.recipe_import.prompt import ChartOutput, build_import_prompt
from canoplan.ai.recipe_import.schemas import RecipeImportForm, RecipeImportResponse
from canoplan.ai.uploads import read_upload


async def transcribe_recipe(model: ModelClient, form: RecipeImportForm) -> RecipeImportResponse:
    images = await convert_file(await read_upload(form.file)) if form.file else []
    chart = await model.generate_output(build_import_prompt(form.text, images), ChartOutput)
    if chart.outcome == "refused":
        raise ModelRefusedError("the model refused the import")
    if chart.outcome == "no_chart" or not any(week.doses for week in chart.weeks):
        raise NoChartFoundError("the input holds no feeding chart")
    return convert_chart(chart)


async def convert_file(content: bytes) -> list[bytes]:
    if content.startswith(PDF_SIGNATURE):
        return await convert_pdf(content)
    return [await convert_image(content)]
