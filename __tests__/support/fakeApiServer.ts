import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  ApiTransport,
  SocketRequest,
  UploadFile,
} from '@/services/adapters/apiTransport';
import type { ApiSchemas } from '@/types/api';

export const VALID_CODE = '482913';

export interface FakeResponse {
  status: number;
  data?: unknown;
}

type RouteHandler = (
  request: InternalAxiosRequestConfig
) => FakeResponse | Promise<FakeResponse>;

export function buildErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode']
): FakeResponse {
  return { status, data: { code, detail: code } };
}

/** An in-memory API transport. It answers the auth routes; a test adds others with `setRoute`. */
export class FakeApiServer {
  readonly baseUrl = 'http://localhost';
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** The open WebSockets. A test answers one through its `onFrame`. */
  readonly sockets = new Set<SocketRequest>();
  readonly uploadedFiles: UploadFile[] = [];
  private readonly routes = new Map<string, RouteHandler>();
  private sessionCount = 0;

  constructor() {
    this.setRoute('POST /auth/request-code', () => ({
      status: 202,
      data: { resendAfterSeconds: 30 },
    }));
    this.setRoute('POST /auth/verify', request => {
      const { email, code } = JSON.parse(request.data);
      return code === VALID_CODE
        ? this.createSession(email)
        : buildErrorResponse(400, 'invalid_sign_in_code');
    });
    this.setRoute('POST /auth/refresh', request =>
      this.createSession(JSON.parse(request.data).refreshToken.split(' ')[0])
    );
    this.setRoute('POST /auth/sign-out', () => ({ status: 204 }));
  }

  /** `route` is a method and the start of a path, such as `PUT /photos/`. */
  setRoute(route: string, handler: RouteHandler) {
    this.routes.set(route, handler);
  }

  listRequests(route: string) {
    return this.requests.filter(request => matchesRoute(request, route));
  }

  readonly sendRequest: AxiosAdapter = async config => {
    this.requests.push(config);
    const handler = [...this.routes].find(([route]) =>
      matchesRoute(config, route)
    )?.[1];
    const { status, data } =
      (await handler?.(config)) ?? buildErrorResponse(404, 'not_found');
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400)
      throw new AxiosError(
        `status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response
      );
    return response;
  };

  readonly openSocket: ApiTransport['openSocket'] = request => {
    this.sockets.add(request);
    return () => this.sockets.delete(request);
  };

  readonly appendFile: ApiTransport['appendFile'] = async (
    form,
    fieldName,
    file
  ) => {
    this.uploadedFiles.push(file);
    form.append(fieldName, file.name);
  };

  private createSession(email: string): FakeResponse {
    this.sessionCount += 1;
    const claims = {
      exp: Date.parse('2100-01-01') / 1000,
      jti: this.sessionCount,
    };
    const data: ApiSchemas['SessionResponse'] = {
      accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
      refreshToken: `${email} ${this.sessionCount}`,
      account: { id: `account-${email.split('@')[0]}`, email },
    };
    return { status: 200, data };
  }
}

function matchesRoute(request: InternalAxiosRequestConfig, route: string) {
  return `${request.method?.toUpperCase()} ${request.url}`.startsWith(route);
}
