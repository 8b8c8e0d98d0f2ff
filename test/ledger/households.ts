import { saveRows } from '../../db/saveRows';
import { findServing } from '../../db/servingQueries';
import type { LedgerStore } from '../../db/store';
import { addBatch, addMember, addServing } from './factories';

/** Adds Asha, Ravi and a batch of Dal, of which Asha has had `servedKatoris`. */
export async function addDalHousehold(
  store: LedgerStore,
  { servedKatoris = 0, cookedAt = store.getNow() } = {},
) {
  const ashaId = await addMember(store, { name: 'Asha' });
  const raviId = await addMember(store, { name: 'Ravi' });
  const batchId = await addBatch(store, { cookedAt });
  const servingId = servedKatoris
    ? await addServing(store, batchId, {
        memberId: ashaId,
        katoris: servedKatoris,
        servedAt: cookedAt,
      })
    : null;
  return { ashaId, raviId, batchId, servingId };
}

/** Adds a Dal of 4 katoris from which two offline phones each served 2.5. */
export async function addOverServedHousehold(store: LedgerStore) {
  const { raviId, servingId } = await addDalHousehold(store, { servedKatoris: 2.5 });
  const serving = await findServing(store.database, servingId);
  const pulledRows = { serving: [{ ...serving, id: store.generateId(), memberId: raviId }] };
  await store.runTransaction(transaction => saveRows(transaction, store.keyValueStore, pulledRows));
}
