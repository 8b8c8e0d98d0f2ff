import { isAxiosError } from 'axios';
import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { deleteBatch, restoreBatch, updateBatch } from '../../db/batches';
import { deleteIngredient, saveCatalogPicks } from '../../db/ingredients';
import { updateMember } from '../../db/members';
import { entityTables } from '../../db/schema';
import { deleteServings, restoreServing, updateServing } from '../../db/servings';
import { updateSettings } from '../../db/settings';
import { RuleViolationError } from '../../domain/ledger/ledgerRules';
import { NO_TARGETS } from '../../domain/targets';
import { unlinkLedger } from '../../services/sync/link';
import { SyncInterruptedError } from '../../services/sync/syncContext';
import { addBatch, addMember, addServing, buildBatchFields } from '../ledger/factories';
import { buildCatalogPick } from './scenarios';
import { createNetworkError } from './TestPhone';

/** Before every phone's clock, so that no serving is refused for its time. */
const COOKED_AT = Date.UTC(2020, 0, 1);

/** Each takes the phone's store, a random `value`, a row picker and the run's `history`. */
const writes = {
  cook: ({ store }) => addBatch(store, { cookedAt: COOKED_AT, yieldKatori: 20 }),
  serve: async ({ store, pickId, history }) => {
    history.savedServingIds.add(await addServing(store, pickId('batch')));
  },
  editServing: ({ store, pickId, value }) => {
    const fields = { memberId: null, katoris: 1 + (value % 4) / 2, servedAt: store.getNow() };
    return updateServing(store, { servingId: pickId('serving'), ...fields });
  },
  deleteServing: ({ store, pickId, history }) => {
    history.deletedServingIds.add(pickId('serving'));
    return deleteServings(store, [pickId('serving')]);
  },
  restoreServing: ({ store, pickId }) => restoreServing(store, pickId('serving')),
  editBatch: ({ store, pickId, value }) => {
    const fields = buildBatchFields(store, { cookedAt: COOKED_AT, yieldKatori: 20 + value });
    return updateBatch(store, { batchId: pickId('batch'), fields, shouldRecomputeServings: true });
  },
  deleteBatch: ({ store, pickId, history }) => {
    history.deletedBatchIds.add(pickId('batch'));
    return deleteBatch(store, pickId('batch'));
  },
  restoreBatch: ({ store, pickId }) => restoreBatch(store, pickId('batch')),
  addMember: ({ store }) => addMember(store),
  renameMember: ({ store, pickId, value }) =>
    updateMember(store, {
      memberId: pickId('member'),
      fields: { name: `${value}`, ...NO_TARGETS },
    }),
  changeSettings: ({ store, value }) => updateSettings(store, { katoriMl: 100 + value }),
  pickFromCatalog: ({ store, value }) =>
    saveCatalogPicks(store, [buildCatalogPick({ kcalPer100: value })]),
  deleteIngredient: ({ store, pickId }) => deleteIngredient(store, pickId('ingredient')),
};

const writeArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('serve', 'editServing'), fc.constantFrom(...Object.keys(writes))),
  value: fc.nat(99),
});

const networkFaultArbitrary = fc.record({
  requestIndex: fc.nat(4),
  type: fc.constantFrom('loseRequest', 'loseReply', 'delayRequest', 'write', 'syncOtherPhone'),
  write: writeArbitrary,
});

/** A write makes up to about 10 storage calls, and a sync up to about 50. */
const killArbitrary = maxStepCount => fc.option(fc.nat(maxStepCount), { freq: 3 });

const clockShiftArbitrary = fc.constantFrom(
  -48 * millisecondsInHour,
  -1,
  1,
  999,
  millisecondsInHour,
);

const actionArbitrary = fc.oneof(
  { weight: 40, arbitrary: fc.record({ write: writeArbitrary, killAfter: killArbitrary(12) }) },
  {
    weight: 25,
    arbitrary: fc.record({
      networkFaults: fc.array(networkFaultArbitrary, { maxLength: 2 }),
      killAfter: killArbitrary(70),
    }),
  },
  { weight: 6, arbitrary: fc.record({ clockShiftMs: clockShiftArbitrary }) },
  { weight: 3, arbitrary: fc.constant({ deliverDelayedRequest: true }) },
  // These two queue every row again, which would hide a lost key if they were frequent.
  { weight: 1, arbitrary: fc.record({ signOut: fc.constant(true), killAfter: fc.nat(8) }) },
  { weight: 1, arbitrary: fc.record({ restoredVersion: fc.nat(15) }) },
);

export const PHONE_COUNT = 3;

export const scheduleArbitrary = fc.array(
  fc.record({ phoneIndex: fc.nat(PHONE_COUNT - 1), action: actionArbitrary }),
  { maxLength: 40, size: 'max' },
);

async function applyWrite(phone, { name, value }, history) {
  const pickId = entity => {
    const ids = phone.storage.listIds(entityTables[entity]);
    return ids[value % ids.length] ?? 'missing';
  };
  try {
    await writes[name]({ store: phone.store, pickId, value, history });
  } catch (error) {
    if (!(error instanceof RuleViolationError)) {
      throw error;
    }
  }
}

async function syncWithFaults(phone, networkFaults, { phones, history }) {
  let requestCount = 0;
  phone.interceptRequest = async (_request, send) => {
    const requestIndex = requestCount++;
    const fault = networkFaults.find(candidate => candidate.requestIndex === requestIndex);
    if (fault?.type === 'delayRequest') {
      history.delayedRequests.push(send);
    }
    if (fault?.type === 'loseRequest' || fault?.type === 'delayRequest') {
      throw createNetworkError();
    }
    const response = await send();
    if (fault?.type === 'loseReply') {
      throw createNetworkError();
    }
    if (fault) {
      const otherPhone = phones[(phones.indexOf(phone) + 1) % PHONE_COUNT];
      const writer = fault.type === 'write' ? phone : otherPhone;
      await applyWrite(writer, fault.write, history);
      if (writer === otherPhone) {
        await otherPhone.sync('combine');
      }
    }
    return response;
  };
  await phone.sync('combine').catch(ignoreSyncFailure);
}

/** Ignores only what the injected faults cause: lost messages and changed epochs. */
function ignoreSyncFailure(error) {
  const isInjected = isAxiosError(error) && [undefined, 409].includes(error.response?.status);
  if (!isInjected && !(error instanceof SyncInterruptedError)) {
    throw error;
  }
}

export async function applyStep(run, { phoneIndex, action }) {
  const phone = run.phones[phoneIndex];
  const killAfter = action.killAfter ?? Infinity;
  if (action.write) {
    await phone.runWithKill(killAfter, () => applyWrite(phone, action.write, run.history));
  } else if (action.networkFaults) {
    await phone.runWithKill(killAfter, () => syncWithFaults(phone, action.networkFaults, run));
  } else if (action.signOut) {
    await phone.runWithKill(killAfter, () => unlinkLedger(phone.store));
  } else if (action.clockShiftMs) {
    phone.now += action.clockShiftMs;
  } else if (action.deliverDelayedRequest) {
    await run.history.delayedRequests.shift()?.().catch(ignoreSyncFailure);
  } else {
    await run.account.restoreDatabase(action.restoredVersion);
  }
}
