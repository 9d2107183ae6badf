import { AxiosError } from 'axios';
import { useDevStore } from '@/dev/dev.store';
import { signOut } from '@/services/auth/session.service';
import { useSessionStore } from '@/stores/session.store';
import { buildErrorResponse } from '../../support/fakeApiServer';
import {
  createSubscribedDevice,
  signInOnDevice,
} from '../../support/testDevice';

/** A device whose first access token `GET /resource` refuses. */
async function createDeviceWithStaleToken() {
  const device = await createSubscribedDevice();
  let staleHeader: unknown;
  device.server.setRoute('GET /resource', ({ headers }) => {
    staleHeader ??= headers.Authorization;
    return headers.Authorization === staleHeader
      ? buildErrorResponse(401, 'invalid_access_token')
      : { status: 200, data: 'body' };
  });
  return {
    ...device,
    getResource: () => device.scope.api.sendRequest({ url: '/resource' }),
  };
}

it('retries with a new token after a 401', async () => {
  const { getResource } = await createDeviceWithStaleToken();

  await expect(getResource()).resolves.toBe('body');
});

it('shares one refresh between parallel 401s', async () => {
  const { server, getResource } = await createDeviceWithStaleToken();

  await Promise.all([getResource(), getResource(), getResource()]);

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('refreshes an expired token before sending', async () => {
  const { adapters, server, scope } = await createSubscribedDevice();
  server.setRoute('GET /resource', () => ({ status: 200 }));
  adapters.clock.setNow(new Date('2100-01-02'));

  await scope.api.sendRequest({ url: '/resource' });

  expect(server.requests.slice(-2).map(request => request.url)).toEqual([
    '/auth/refresh',
    '/resource',
  ]);
});

it('signs out when the refresh is refused', async () => {
  const { server, getResource } = await createDeviceWithStaleToken();
  server.setRoute('POST /auth/refresh', () =>
    buildErrorResponse(401, 'invalid_refresh_token')
  );

  await expect(getResource()).rejects.toMatchObject({
    code: 'invalid_refresh_token',
  });

  expect(useSessionStore.getState().account).toBeNull();
});

it('stays signed in when the refresh fails with a server error', async () => {
  const { server, getResource } = await createDeviceWithStaleToken();
  server.setRoute('POST /auth/refresh', () => ({
    status: 502,
    data: '<html>Bad gateway</html>',
  }));

  await expect(getResource()).rejects.toMatchObject({ code: 'server_error' });

  expect(useSessionStore.getState().account?.email).toBe('grower@example.com');
});

it('reports a network failure as offline', async () => {
  const { getResource } = await createDeviceWithStaleToken();
  useDevStore.setState({ isOffline: true });

  await expect(getResource()).rejects.toMatchObject({ code: 'offline' });
});

it('reports a network failure after 30 seconds as a timeout', async () => {
  const { adapters, server, scope } = await createSubscribedDevice();
  server.setRoute('GET /resource', config => {
    adapters.clock.setNow(new Date(adapters.clock.getNow().getTime() + 30_000));
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  await expect(
    scope.api.sendRequest({ url: '/resource' })
  ).rejects.toMatchObject({ code: 'request_timeout' });
});

it('does not retry a request with the next account’s token', async () => {
  const device = await createSubscribedDevice();
  device.server.setRoute('GET /resource', async () => {
    await signOut(device.scope);
    await signInOnDevice(device, 'second@example.com');
    return buildErrorResponse(401, 'invalid_access_token');
  });

  await expect(
    device.scope.api.sendRequest({ url: '/resource' })
  ).rejects.toMatchObject({ code: 'signed_out' });
});
