import { createBackup } from '../server/backup.js';

const dataDirectory = process.env.DATA_DIRECTORY;
const timestamp = new Date().toISOString().replaceAll(':', '-');
const [outputDirectory = `backups/${timestamp}`] = process.argv.slice(2);

try {
  if (!dataDirectory) throw new Error('DATA_DIRECTORY is not set');
  await createBackup({ dataDirectory, outputDirectory });
  console.log(`Backup written to ${outputDirectory}`);
} catch (error) {
  console.error(`Backup failed: ${error.message}`);
  process.exitCode = 1;
}
