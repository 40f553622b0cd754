import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import SQL_WASM from 'sql.js/dist/sql-wasm-browser.wasm';
import { readBlob } from './files';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

const sqlJsPromise = initSqlJs({ locateFile: () => Asset.fromModule(SQL_WASM).uri });

/** `source` is a Blob or a Response. */
async function openDatabase(source) {
  const { Database } = await sqlJsPromise;
  return wrapSqlJsDatabase(new Database(new Uint8Array(await source.arrayBuffer())));
}

export const databases = {
  openBundledDatabase: async (asset) => openDatabase(await fetch(Asset.fromModule(asset).uri)),
  openDatabaseFile: async (path) => openDatabase(await readBlob(path)),
};
