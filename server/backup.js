import { createBackup } from './storage/createBackup.js';

const [backupDirectory] = process.argv.slice(2);

try {
  if (!process.env.DATA_DIR) throw new Error('DATA_DIR must name the data directory');
  if (!backupDirectory) throw new Error('Usage: npm run backup -- <directory>');
  await createBackup(process.env.DATA_DIR, backupDirectory);
  console.log(`Backup written to ${backupDirectory}`);
} catch (error) {
  console.error(`Backup failed: ${error.message}`);
  process.exitCode = 1;
}
