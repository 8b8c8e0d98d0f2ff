import type { AxiosInstance } from 'axios';

import type { Entitlement } from '../../domain/entitlement';
import type { Schemas } from './apiTypes';

export async function requestCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/code', { email } satisfies Schemas['CodeRequest']);
}

export async function verifyCode(
  client: AxiosInstance,
  body: Schemas['VerifyCodeRequest'],
): Promise<Schemas['SignInResponse']> {
  return (await client.post<Schemas['SignInResponse']>('/auth/verify', body)).data;
}

export async function revokeSession(client: AxiosInstance, refreshToken: string): Promise<void> {
  await client.post('/auth/sign-out', { refreshToken } satisfies Schemas['RefreshTokenRequest']);
}

export async function deleteUser(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}

function parseEntitlement(body: Schemas['EntitlementResponse']): Entitlement {
  const { status, validUntil, orderId, store } = body;
  return {
    status,
    validUntil: validUntil === null ? null : Date.parse(validUntil),
    orderId,
    store,
  };
}

export async function fetchEntitlement(client: AxiosInstance): Promise<Entitlement> {
  return parseEntitlement((await client.get('/entitlement')).data);
}

export async function verifyReceipt(
  client: AxiosInstance,
  body: Schemas['VerifyPurchaseRequest'],
): Promise<Entitlement> {
  return parseEntitlement((await client.post('/entitlement/verify', body)).data);
}
