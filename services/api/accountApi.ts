import type { AxiosInstance } from 'axios';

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

export async function fetchEntitlement(
  client: AxiosInstance,
): Promise<Schemas['EntitlementResponse']> {
  return (await client.get<Schemas['EntitlementResponse']>('/entitlement')).data;
}

export async function verifyReceipt(
  client: AxiosInstance,
  body: Schemas['VerifyPurchaseRequest'],
): Promise<Schemas['EntitlementResponse']> {
  return (await client.post<Schemas['EntitlementResponse']>('/entitlement/verify', body)).data;
}
