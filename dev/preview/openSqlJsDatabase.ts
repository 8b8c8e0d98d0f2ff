import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(bytes);
}
