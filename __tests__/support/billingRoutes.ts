import type { ApiSchemas } from '@/types/api';
import { buildErrorResponse } from './fakeApiServer';
import type { TestDevice } from './testDevice';

export const PURCHASE_ROUTE = 'POST /billing/purchases';

/** Makes the server accept the fake store's proofs and remember the last one. */
export function addBillingRoutes({ server }: TestDevice) {
  let data: ApiSchemas['EntitlementResponse'] = {
    tier: 'none',
    period: null,
    status: 'expired',
    expiresAt: null,
  };
  server.setRoute('GET /billing/entitlement', () => ({ status: 200, data }));
  server.setRoute(PURCHASE_ROUTE, request => {
    const [, tier, period, status] = JSON.parse(request.data).proof.split(':');
    data = { tier, period, status, expiresAt: '2027-07-01T12:00:00Z' };
    return { status: 200, data };
  });
}

export function rejectProofs(
  { server }: TestDevice,
  status: number,
  code: ApiSchemas['ErrorCode']
) {
  server.setRoute(PURCHASE_ROUTE, () => buildErrorResponse(status, code));
}

export function listSentProofs({ server }: TestDevice): string[] {
  return server
    .listRequests(PURCHASE_ROUTE)
    .map(request => JSON.parse(request.data).proof);
}
