/**
 * Returns `commitInGroup(write)`, which resolves to the result of `write` once it is on disk.
 * Writes that arrive in one turn of the event loop share a transaction, and so one flush. Each has
 * its own savepoint, so a refused write does not affect the others.
 */
export function createGroupCommit(database) {
  const pendingWrites = [];
  const runInSavepoint = database.transaction((write) => write());

  const runWrites = database.transaction((writes) =>
    writes.map(({ write, resolve, reject }) => {
      try {
        const result = runInSavepoint(write);
        return () => resolve(result);
      } catch (error) {
        // SQLite rolls the whole transaction back on errors such as a full disk.
        if (!database.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  );

  function commitPendingWrites() {
    const writes = pendingWrites.splice(0);
    try {
      for (const settleWrite of runWrites(writes)) settleWrite();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  return (write) =>
    new Promise((resolve, reject) => {
      if (pendingWrites.length === 0) setImmediate(commitPendingWrites);
      pendingWrites.push({ write, resolve, reject });
    });
}
