import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLedgerStore } from '../../contexts/LedgerContext';
import { useServices } from '../../contexts/ServicesContext';
import { createExportFile, type ExportType } from '../../services/export/exportFiles';

export function useShareExport(): UseMutationResult<void, Error, ExportType> {
  const store = useLedgerStore();
  const { fileSharing, crashReporter } = useServices();
  return useMutation({
    mutationFn: async type => fileSharing.shareFile(await createExportFile(store, type)),
    onError: error => crashReporter.reportError(error),
  });
}
