import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';

export const DATABASE_FILE_NAME = 'skinloupe.sqlite';

const MIGRATIONS_URL = new URL('./migrations/', import.meta.url);
const KEY_CHECK_CONTEXT = 'the database';

function applyMigrations(database) {
  const fileNames = readdirSync(MIGRATIONS_URL)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const version = database.pragma('user_version', { simple: true });
  if (version > fileNames.length) {
    throw new Error(
      `The database has schema version ${version}, but this server supports up to ${fileNames.length}. Upgrade the server.`,
    );
  }
  for (const fileName of fileNames.slice(version)) {
    database.exec(readFileSync(new URL(fileName, MIGRATIONS_URL), 'utf8'));
  }
  database.pragma(`user_version = ${fileNames.length}`);
}

export const getMetadata = (database, name) =>
  database.prepare('SELECT value FROM metadata WHERE name = ?').pluck().get(name);

function initializeMetadata(database, cipher) {
  const insertIfAbsent = database.prepare(
    'INSERT INTO metadata (name, value) VALUES (?, ?) ON CONFLICT DO NOTHING',
  );
  // A backup has no epoch, so a restored database gets a new one here.
  insertIfAbsent.run('epoch', randomUUID());
  insertIfAbsent.run('key_check', cipher.encrypt('Skinloupe', KEY_CHECK_CONTEXT));
  cipher.decrypt(getMetadata(database, 'key_check'), KEY_CHECK_CONTEXT);
}

/** Opens and migrates the database. Throws if it is newer than this code or has another key. */
export function openDatabase(path, cipher) {
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  try {
    database.transaction(() => {
      applyMigrations(database);
      initializeMetadata(database, cipher);
    })();
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}
