import { tmpdir } from 'node:os';
import path from 'node:path';

// Not the ports of `npm run dev`, so that both can run at once.
export const APP_PORT = Number(process.env['E2E_PORT'] ?? 8180);
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  API_PORT: String(API_PORT),
  DEV_DATABASE_NAME: `canoplan_e2e_${API_PORT}`,
  PHOTO_DIRECTORY: path.join(tmpdir(), `canoplan-e2e-photos-${API_PORT}`),
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
