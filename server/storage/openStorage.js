import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createCipher } from './cipher.js';
import { DATABASE_FILE_NAME, openDatabase } from './database.js';
import { createFileStore } from './fileStore.js';

export function openStorage(dataDirectory, dataKeyHex) {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const cipher = createCipher(dataKeyHex);
  const database = openDatabase(join(dataDirectory, DATABASE_FILE_NAME), cipher);
  return { cipher, database, files: createFileStore(dataDirectory) };
}
