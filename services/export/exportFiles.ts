import { readLedgerSnapshot, type LedgerSnapshot } from '../../db/ledgerSnapshot';
import type { LedgerStore } from '../../db/store';
import { getDayKey } from '../../domain/days';
import type { SharedFile } from '../fileSharing';
import { formatBatchesCsv, formatServingsCsv } from './ledgerCsv';
import { formatLedgerJson } from './ledgerJson';

export type ExportType = 'servings' | 'batches' | 'ledger';

interface ExportFormat {
  baseName: string;
  extension: string;
  mimeType: string;
  formatContent: (snapshot: LedgerSnapshot, now: number) => string;
}

const CSV = { extension: 'csv', mimeType: 'text/csv' };

const exportFormats: Record<ExportType, ExportFormat> = {
  servings: {
    ...CSV,
    baseName: 'servings',
    formatContent: ({ servings, members }) => formatServingsCsv(servings, members),
  },
  batches: {
    ...CSV,
    baseName: 'pots',
    formatContent: ({ batches }) =>
      formatBatchesCsv(batches.filter(batch => batch.batchType === 'cooked')),
  },
  ledger: {
    baseName: 'ledger',
    extension: 'json',
    mimeType: 'application/json',
    formatContent: formatLedgerJson,
  },
};

export async function createExportFile(store: LedgerStore, type: ExportType): Promise<SharedFile> {
  const { baseName, extension, mimeType, formatContent } = exportFormats[type];
  const now = store.getNow();
  return {
    fileName: `degchi-${baseName}-${getDayKey(now)}.${extension}`,
    mimeType,
    content: formatContent(await readLedgerSnapshot(store), now),
    encoding: 'utf8',
  };
}
