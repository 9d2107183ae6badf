import {
  MAX_CHART_FILE_BYTES,
  type ChartSource,
} from '@/domain/ai/recipeImportForm';
import type { ApiSchemas } from '@/types/api';
import type { AppScope } from '../accountScope';
import {
  postMultipart,
  toJpegUpload,
  type MultipartFields,
} from '../api/multipart';
import { AppError } from '../errors';
import { runAiRequest } from './aiRequest.service';

export const PDF_MIME_TYPE = 'application/pdf';

async function buildFields(
  { adapters }: AppScope,
  source: ChartSource
): Promise<MultipartFields<ApiSchemas['RecipeImportForm']>> {
  if (source.kind === 'text') return { consent: true, text: source.text };

  // The PDF's own name can be personal, so it is not sent.
  const file =
    source.kind === 'photo'
      ? toJpegUpload(source.photo.uri)
      : { uri: source.pdf.uri, name: 'chart.pdf', type: PDF_MIME_TYPE };
  const byteCount = await adapters.fileStorage.getFileSize(file.uri);
  if (!byteCount) throw new AppError('corrupt_file');
  if (byteCount > MAX_CHART_FILE_BYTES) throw new AppError('body_too_large');
  return { consent: true, file };
}

/** Returns the chart for the grower to review, and saves nothing. */
export function importRecipe(
  scope: AppScope,
  source: ChartSource,
  signal: AbortSignal
): Promise<ApiSchemas['RecipeImportResponse']> {
  return runAiRequest(scope, signal, async requestSignal =>
    postMultipart(scope, {
      url: '/ai/import-recipe',
      fields: await buildFields(scope, source),
      signal: requestSignal,
    })
  );
}
