import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { files, getFile, writeAtomically } from './files';

const OPEN_OPTIONS = {
  // The default also finalizes SQLite's internal statements, which can crash the app.
  finalizeUnusedStatementsBeforeClosing: false,
  // Android closes a shared connection when any one of its handles is garbage collected.
  useNewConnection: true,
};

/** SQLite reads a file lazily. Removing a damaged one lets the next attempt install it again. */
async function removeIfDamaged(database, path) {
  try {
    await database.getAllAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    await database.closeAsync();
    await files.removeFile(path);
    throw error;
  }
}

/** Returns `{ getRows(sql, parameters), closeDatabase() }` for a path in the files service. */
async function openDatabaseFile(path) {
  const file = getFile(path);
  // SQLite would create a missing file as an empty database.
  if (!file.exists) throw new Error(`database file does not exist: ${path}`);
  const database = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  await removeIfDamaged(database, path);
  return {
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    closeDatabase: () => database.closeAsync(),
  };
}

/** The copy is named by its content hash, so an app update replaces it. */
async function openBundledDatabase(assetModule) {
  const asset = Asset.fromModule(assetModule);
  const directory = `bundled/${asset.name}`;
  const path = `${directory}/${asset.hash}.db`;
  if (!(await files.findFile(path))) {
    await files.removeDirectory(directory);
    await writeAtomically(path, async (file) => {
      // On Android this extracts the asset into the cache, so it also fails on a full disk.
      await asset.downloadAsync();
      await new File(asset.localUri).copy(file);
    });
  }
  return openDatabaseFile(path);
}

export const databases = { openBundledDatabase, openDatabaseFile };
