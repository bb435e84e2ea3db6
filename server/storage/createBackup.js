import { cp, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTO_SIZES } from '@skinloupe/domain/photos.js';
import Database from 'better-sqlite3';
import { DATABASE_FILE_NAME } from './database.js';
import { getPhotoPath } from './fileStore.js';

async function copyPhotoFiles(snapshot, dataDirectory, backupDirectory) {
  const photoRows = snapshot
    .prepare('SELECT rowid, owner_id, id FROM records WHERE has_file')
    .all();
  const markMissing = snapshot.prepare('UPDATE records SET has_file = 0 WHERE rowid = ?');
  for (const row of photoRows) {
    try {
      for (const size of Object.keys(PHOTO_SIZES)) {
        const path = getPhotoPath(row.owner_id, row.id, size);
        await cp(join(dataDirectory, path), join(backupDirectory, path));
      }
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      // The photo was deleted after the snapshot.
      markMissing.run(row.rowid);
    }
  }
}

/** Removes the credentials that a restore must not revive, and the epoch. */
export function markAsBackup(snapshot) {
  snapshot.pragma('secure_delete = ON');
  snapshot.exec(`
    DELETE FROM tokens;
    DELETE FROM reset_codes;
    DELETE FROM metadata WHERE name = 'epoch';`);
}

/** Copies a running server's data. The copy stays encrypted, so this needs no key. */
export async function createBackup(dataDirectory, backupDirectory) {
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(backupDirectory)).length > 0) {
    throw new Error(`The backup directory ${backupDirectory} is not empty`);
  }

  const partialPath = join(backupDirectory, `${DATABASE_FILE_NAME}.partial`);
  const source = new Database(join(dataDirectory, DATABASE_FILE_NAME), { fileMustExist: true });
  source.prepare('VACUUM INTO ?').run(partialPath);
  source.close();

  const snapshot = new Database(partialPath);
  markAsBackup(snapshot);
  await copyPhotoFiles(snapshot, dataDirectory, backupDirectory);
  snapshot.close();
  await rename(partialPath, join(backupDirectory, DATABASE_FILE_NAME));
}
