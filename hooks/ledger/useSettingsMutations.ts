import { updateSettings, type SettingsChanges } from '../../db/settings';
import { completeSetup, type SetupValues } from '../../db/setup';
import { useLedgerMutation, type LedgerMutation } from './useLedgerMutation';

// Not in useSettings.ts, which `useLedgerMutation` imports.

export function useUpdateSettings(): LedgerMutation<SettingsChanges> {
  return useLedgerMutation(updateSettings);
}

export function useCompleteSetup(): LedgerMutation<SetupValues> {
  return useLedgerMutation(completeSetup);
}
