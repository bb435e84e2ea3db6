/** A durable list of paths to remove, so that a crash cannot leave a deleted photo on disk. */
export function createFileDeletions({ database, files }) {
  const insertPath = database.prepare(
    'INSERT INTO file_deletions (path) VALUES (?) ON CONFLICT DO NOTHING',
  );
  const selectPaths = database.prepare('SELECT path FROM file_deletions').pluck();
  const deletePaths = database.prepare(
    'DELETE FROM file_deletions WHERE path IN (SELECT value FROM json_each(?))',
  );

  return {
    /** Call inside the transaction that deletes the record. */
    scheduleDeletion: (path) => insertPath.run(path),

    /** Removes the listed files, and the old row images in the write-ahead log. */
    async purgeDeletedData() {
      const paths = selectPaths.all();
      for (const path of paths) await files.removePath(path);
      deletePaths.run(JSON.stringify(paths));
      database.pragma('wal_checkpoint(TRUNCATE)');
    },
  };
}
