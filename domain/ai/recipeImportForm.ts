import * as z from 'zod/v3';
import { buildTextSchema } from '../fieldSchemas';
import type { PhotoDraft } from '../photos/photo';

export const CHART_SOURCE_KINDS = ['photo', 'pdf', 'text'] as const;
export const MAX_CHART_TEXT_LENGTH = 20_000;
export const MAX_CHART_FILE_BYTES = 10 * 1024 * 1024;

/** The form keeps all three sources, so that switching `kind` loses none. */
interface RecipeImportFormInput {
  kind: (typeof CHART_SOURCE_KINDS)[number];
  photo: PhotoDraft | null;
  pdf: { uri: string; name: string } | null;
  text: string;
}

const fileSchema = z.object({ uri: z.string() }, { message: 'required' });
const chartSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo'), photo: fileSchema }),
  z.object({ kind: z.literal('pdf'), pdf: fileSchema }),
  z.object({
    kind: z.literal('text'),
    text: buildTextSchema(MAX_CHART_TEXT_LENGTH),
  }),
]);

export type ChartSource = z.output<typeof chartSourceSchema>;

export const recipeImportFormSchema = z
  .custom<RecipeImportFormInput>()
  .pipe(chartSourceSchema);
