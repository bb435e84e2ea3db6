import { getPhotoPath } from './fileStore.js';

const MAX_PAGE_ROWS = 1000;
const MAX_PAGE_BYTES = 1024 * 1024;

/** Reads one page from a row iterator, bounded by row count and by content size. */
function readPage(rowIterator) {
  const rows = [];
  let byteCount = 0;
  for (const row of rowIterator) {
    if (rows.length === MAX_PAGE_ROWS || byteCount >= MAX_PAGE_BYTES) return { rows, more: true };
    rows.push(row);
    byteCount += row.content?.length ?? 0;
  }
  return { rows, more: false };
}

function addFileFields(photo, hasFile) {
  const storagePath = getPhotoPath(photo.ownerId, photo.id, 'full');
  return { ...photo, storagePath, uploadState: hasFile ? 'uploaded' : 'pending' };
}

/** Returns a function from an owner id to that owner's records: no query runs without an owner. */
export function createRecordTable({ database, cipher }) {
  const selectOne = database.prepare(
    'SELECT * FROM records WHERE owner_id = ? AND kind = ? AND id = ?',
  );
  const selectAfterId = database.prepare(`
    SELECT * FROM records
    WHERE owner_id = ? AND kind = ? AND id > ? AND content IS NOT NULL
    ORDER BY id`);
  const selectAfterSequence = database.prepare(
    'SELECT * FROM records WHERE owner_id = ? AND sequence > ? ORDER BY sequence',
  );
  const selectChildren = {
    clients: database.prepare(
      'SELECT * FROM records WHERE owner_id = ? AND client_id = ? AND content IS NOT NULL',
    ),
    sessions: database.prepare(
      'SELECT * FROM records WHERE owner_id = ? AND session_id = ? AND content IS NOT NULL',
    ),
  };
  const upsert = database.prepare(`
    INSERT INTO records (owner_id, kind, id, client_id, session_id, has_file, content, sequence)
    VALUES (
      @ownerId, @kind, @id, @clientId, @sessionId, @hasFile, @content,
      (SELECT coalesce(max(sequence), 0) + 1 FROM records WHERE owner_id = @ownerId)
    )
    ON CONFLICT (owner_id, kind, id) DO UPDATE
    SET has_file = excluded.has_file, content = excluded.content, sequence = excluded.sequence`);

  function decodeRow({ owner_id: ownerId, kind, id, has_file: hasFile, content }) {
    if (content === null) return null;
    const record = JSON.parse(cipher.decrypt(content, `${ownerId}/${kind}/${id}`));
    return kind === 'photos' ? addFileFields(record, hasFile) : record;
  }

  function createChange(row) {
    return { kind: row.kind, id: row.id, sessionId: row.session_id, record: decodeRow(row) };
  }

  return (ownerId) => ({
    ownerId,

    /** Returns the record, null if it was deleted, or undefined if it never existed. */
    getRecord(kind, id) {
      const row = selectOne.get(ownerId, kind, id);
      return row && decodeRow(row);
    },

    /** Returns the record as `getRecord` would. A null `record` writes a tombstone. */
    writeRecord(kind, id, record) {
      const hasFile = Number(record?.uploadState === 'uploaded');
      upsert.run({
        ownerId,
        kind,
        id,
        clientId: kind === 'sessions' ? (record?.clientId ?? null) : null,
        sessionId: record?.sessionId ?? null,
        hasFile,
        content: record && cipher.encrypt(JSON.stringify(record), `${ownerId}/${kind}/${id}`),
      });
      return record && kind === 'photos' ? addFileFields(record, hasFile) : record;
    },

    /** Lists the sessions of a client, or the plan, photos and sends of a session. */
    listChildren: (kind, id) => selectChildren[kind]?.all(ownerId, id).map(createChange) ?? [],

    listRecords(kind, afterId = '') {
      const { rows, more } = readPage(selectAfterId.iterate(ownerId, kind, afterId));
      return { items: rows.map(decodeRow), next: more ? rows.at(-1).id : null };
    },

    listChanges(since) {
      const { rows, more } = readPage(selectAfterSequence.iterate(ownerId, since));
      return { changes: rows.map(createChange), cursor: rows.at(-1)?.sequence ?? since, more };
    },
  });
}
