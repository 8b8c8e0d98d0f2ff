import type { AxiosInstance } from 'axios';

import type { EntityName } from '../../domain/entities/entity';
import type { Schemas } from '../api/apiTypes';
import type { SyncOp } from './wireFormat';

/** A page of rows needs longer than other requests on a slow mobile network. */
const TRANSFER_TIMEOUT_MS = 60_000;

export type ServerState = Schemas['SyncState'];

export interface SyncApi {
  getState(): Promise<ServerState>;
  getSummary(): Promise<Schemas['BackupSummary']>;
  pushOps(epoch: string, ops: SyncOp[]): Promise<Schemas['PushResponse']>;
  pullPage(entity: EntityName, since: number): Promise<Schemas['PullResponse']>;
}

export function createSyncApi(httpClient: AxiosInstance, signal: AbortSignal): SyncApi {
  const transferConfig = { signal, timeout: TRANSFER_TIMEOUT_MS };
  return {
    getState: async () => (await httpClient.get('/sync/state', { signal })).data,
    getSummary: async () => (await httpClient.get('/sync/summary', { signal })).data,
    pushOps: async (epoch, ops) => {
      const body: Schemas['PushRequest'] = { epoch, ops };
      return (await httpClient.post('/sync/push', body, transferConfig)).data;
    },
    pullPage: async (entity, since) =>
      (await httpClient.get('/sync', { ...transferConfig, params: { entity, since } })).data,
  };
}
