import {
  createApiTransport,
  type ApiTransport,
} from '@/services/adapters/apiTransport';

/** A browser's `FormData` takes a file's bytes, not its URI. */
export function createBrowserApiTransport(baseUrl: string): ApiTransport {
  return {
    ...createApiTransport(baseUrl),
    async appendFile(form, fieldName, { uri, name }) {
      const response = await fetch(uri);
      form.append(fieldName, await response.blob(), name);
    },
  };
}
