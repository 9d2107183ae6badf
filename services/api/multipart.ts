import type { AppScope } from '../accountScope';
import type { UploadFile } from '../adapters/apiTransport';

/** The fields of a generated form schema, whose file fields it types as strings. */
export type MultipartFields<Form> = {
  [Name in keyof Form]: Form[Name] | UploadFile;
};

interface MultipartRequest {
  url: string;
  /** A null field is left out. */
  fields: Record<string, string | boolean | UploadFile | null>;
  signal: AbortSignal;
}

export function toJpegUpload(uri: string): UploadFile {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export async function postMultipart<Body>(
  { adapters, api }: AppScope,
  { url, fields, signal }: MultipartRequest
): Promise<Body> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value !== 'object') form.append(name, String(value));
    else if (value) await adapters.apiTransport.appendFile(form, name, value);
  }
  return api.sendRequest({
    method: 'POST',
    url,
    data: form,
    // On React Native, axios would otherwise label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
  });
}
