import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databases } from '../../../src/services/databases';
import { files } from '../../../src/services/files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: (asset) => asset } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQLITE_HEADER = 'SQLite format 3';

let connections;

function createAsset(hash) {
  const file = new File(Paths.cache, `${hash}.db`);
  file.write(SQLITE_HEADER);
  return { name: 'quran', hash, localUri: file.uri, downloadAsync: jest.fn() };
}

function getConnection(file, { useNewConnection }) {
  const cachedConnection = connections.find(({ uri }) => uri === file.uri);
  if (cachedConnection && !useNewConnection) return cachedConnection;
  connections.push({ uri: file.uri, isReleased: false });
  return connections.at(-1);
}

// As in SQLite, opening succeeds for any file and the first query fails on a damaged one.
openDatabaseAsync.mockImplementation(async (name, options, directory) => {
  const file = new File(directory, name);
  const connection = getConnection(file, options);
  return {
    closeAsync: jest.fn(),
    async getAllAsync() {
      if (connection.isReleased) throw new Error('java.lang.NullPointerException');
      if (file.textSync() !== SQLITE_HEADER) throw new Error('file is not a database');
      return [];
    },
  };
});

beforeEach(() => {
  connections = [];
  return files.removeDirectory('bundled');
});

test('copies a bundled database only once', async () => {
  const asset = createAsset('first');
  await databases.openBundledDatabase(asset);
  await databases.openBundledDatabase(asset);
  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test("removes the previous version's copy after an update", async () => {
  await databases.openBundledDatabase(createAsset('first'));
  await databases.openBundledDatabase(createAsset('second'));
  expect(await files.findFile('bundled/quran/first.db')).toBeNull();
});

test('replaces a damaged copy on the next attempt', async () => {
  const asset = createAsset('first');
  await files.writeText('bundled/quran/first.db', 'damaged');
  await expect(databases.openBundledDatabase(asset)).rejects.toThrow('not a database');
  await expect(databases.openBundledDatabase(asset)).resolves.toHaveProperty('getRows');
});

test('rejects a missing file instead of creating an empty database', async () => {
  await expect(databases.openDatabaseFile('packs/absent.db')).rejects.toThrow('does not exist');
});

test('reports a full disk when Android cannot extract the asset', async () => {
  const asset = createAsset('first');
  asset.downloadAsync.mockRejectedValueOnce(new Error('Unable to download asset'));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
  await expect(databases.openBundledDatabase(asset)).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('a database stays open when an earlier handle of its file is garbage collected', async () => {
  const asset = createAsset('first');
  await databases.openBundledDatabase(asset);
  const database = await databases.openBundledDatabase(asset);
  connections[0].isReleased = true;
  await expect(database.getRows('SELECT 1')).resolves.toEqual([]);
});
