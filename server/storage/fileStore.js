import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const getOwnerPath = (ownerId) => `photos/${ownerId}`;

export const getPhotoPath = (ownerId, photoId, size) =>
  `${getOwnerPath(ownerId)}/${photoId}.${size}`;

function flushDirectory(directory) {
  // Windows cannot flush a directory handle.
  if (process.platform === 'win32') return;
  const descriptor = openSync(directory, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

export function createFileStore(dataDirectory) {
  const stagingDirectory = join(dataDirectory, 'staging');
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory, { recursive: true, mode: 0o700 });

  /** Writes `bytes` durably to a temporary path, which the next start clears. */
  async function stageFile(bytes) {
    const stagedPath = `staging/${randomUUID()}`;
    await writeFile(join(dataDirectory, stagedPath), bytes, { flush: true });
    return stagedPath;
  }

  /** Synchronous, so that no deletion can run between the caller's check and the move. */
  function commitFile(stagedPath, path) {
    const destination = join(dataDirectory, path);
    const createdDirectory = mkdirSync(dirname(destination), { recursive: true });
    renameSync(join(dataDirectory, stagedPath), destination);
    flushDirectory(dirname(destination));
    if (createdDirectory) flushDirectory(dirname(createdDirectory));
  }

  return {
    stageFile,
    commitFile,
    readFile: (path) => readFile(join(dataDirectory, path)),
    removePath: (path) => rm(join(dataDirectory, path), { recursive: true, force: true }),
  };
}
