import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { ApiSchemas } from '@/types/api';
import type { Adapters } from '../adapters/adapters';
import { AppError, hasErrorCode } from '../errors';
import { readTokens, writeTokens, type SessionTokens } from './tokenStorage';

export const REQUEST_TIMEOUT_MS = 30_000;
const EXPIRY_MARGIN_MS = 30_000;

function toAppError(error: unknown, elapsedMs: number): unknown {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED)
    return error;
  if (error.response)
    return new AppError(readErrorBody(error.response)?.code ?? 'server_error');
  // React Native on Android reports an expired timeout as a network error.
  const hasTimedOut =
    error.code === AxiosError.ETIMEDOUT ||
    elapsedMs >= (error.config?.timeout ?? REQUEST_TIMEOUT_MS);
  return new AppError(hasTimedOut ? 'request_timeout' : 'offline');
}

function readErrorBody({
  data,
  headers,
}: NonNullable<AxiosError['response']>):
  Partial<ApiSchemas['ErrorResponse']> | undefined {
  // A request for binary data gets its JSON error as bytes too.
  const isEncodedJson =
    data instanceof ArrayBuffer &&
    headers['content-type'] === 'application/json';
  return isEncodedJson
    ? JSON.parse(new TextDecoder().decode(data))
    : (data ?? undefined);
}

/** The one HTTP client. A failure rejects with an `AppError`, unless the caller aborted it. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly adapters: Pick<
      Adapters,
      'apiTransport' | 'clock' | 'secureStorage'
    >,
    /** Called when the server ends the session. A network failure never calls it. */
    private readonly onSessionRevoked: (error: AppError) => Promise<void>
  ) {
    this.http = create({
      baseURL: adapters.apiTransport.baseUrl,
      adapter: adapters.apiTransport.sendRequest,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  async sendAnonymousRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { clock } = this.adapters;
    const startMs = clock.getNow().getTime();
    try {
      return (await this.http.request<Body>(config)).data;
    } catch (error) {
      throw toAppError(error, clock.getNow().getTime() - startMs);
    }
  }

  /** Sends an authenticated request. After a refused access token it refreshes and retries once. */
  async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.runAuthenticated(accessToken =>
      this.sendAnonymousRequest<Body>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      })
    );
  }

  /** Runs `operation` with a valid access token, again if it fails with `invalid_access_token`. */
  async runAuthenticated<Result>(
    operation: (accessToken: string) => Promise<Result>
  ): Promise<Result> {
    let tokens = await this.requireTokens();
    try {
      if (this.isExpired(tokens.accessToken))
        tokens = await this.refreshTokens(tokens);
      try {
        return await operation(tokens.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_access_token')) throw error;
        tokens = await this.refreshTokens(tokens);
        return await operation(tokens.accessToken);
      }
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token', 'account_deleted')) {
        await this.requireTokens(tokens.accountId);
        await this.onSessionRevoked(error);
      }
      throw error;
    }
  }

  /** With `accountId`, keeps a request that outlived its session away from the next account's. */
  private async requireTokens(accountId?: string): Promise<SessionTokens> {
    const tokens = await readTokens(this.adapters.secureStorage);
    if (!tokens || (accountId && tokens.accountId !== accountId))
      throw new AppError('signed_out');
    return tokens;
  }

  private isExpired(accessToken: string): boolean {
    const expiresAtMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
    return (
      expiresAtMs - EXPIRY_MARGIN_MS <= this.adapters.clock.getNow().getTime()
    );
  }

  /** Parallel callers share one refresh. */
  private async refreshTokens(
    staleTokens: SessionTokens
  ): Promise<SessionTokens> {
    this.pendingRefresh ??= this.rotateTokens(staleTokens).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return this.requireTokens(staleTokens.accountId);
  }

  private async rotateTokens({
    accountId,
    accessToken,
  }: SessionTokens): Promise<void> {
    const storedTokens = await this.requireTokens(accountId);
    if (storedTokens.accessToken !== accessToken) return;

    const session = await this.sendAnonymousRequest<
      ApiSchemas['SessionResponse']
    >({
      method: 'POST',
      url: '/auth/refresh',
      data: {
        refreshToken: storedTokens.refreshToken,
      } satisfies ApiSchemas['RefreshTokenRequest'],
    });
    await this.requireTokens(accountId);
    await writeTokens(this.adapters.secureStorage, session);
  }
}
