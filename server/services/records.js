import { mergeRecords } from '@skinloupe/domain/merge.js';
import { PHOTO_SIZES } from '@skinloupe/domain/photos.js';
import { RECORD_SCHEMAS } from '@skinloupe/domain/recordSchemas.js';
import { dequal } from 'dequal';
import { ApiError } from '../http/errors.js';
import { getPhotoPath } from '../storage/fileStore.js';
import { createGroupCommit } from '../storage/groupCommit.js';
import { validateRecord } from './recordRules.js';

/** Returns the record, or refuses with 404. */
export function requireRecord(table, kind, id) {
  const record = table.getRecord(kind, id);
  if (!record) throw new ApiError('not_found', `${kind}/${id} does not exist`);
  return record;
}

/** Returns the record that a write targets, undefined if it is new, or refuses with 410. */
export function getWriteTarget(table, kind, id) {
  const record = table.getRecord(kind, id);
  if (record === null) throw new ApiError('deleted', `${kind}/${id} was deleted`);
  return record;
}

export const requireWriteTarget = (table, kind, id) =>
  getWriteTarget(table, kind, id) ?? requireRecord(table, kind, id);

export function createRecordService({ database, fileDeletions }) {
  const commitInGroup = createGroupCommit(database);

  function mergeIntoTable(table, kind, incoming) {
    const stored = getWriteTarget(table, kind, incoming.id);
    const winner = stored
      ? mergeRecords(kind, stored, { ...stored, ...incoming })
      : { ...incoming, ownerId: table.ownerId };
    if (dequal(winner, stored)) return stored;
    validateRecord(table, kind, winner, stored);
    return table.writeRecord(kind, winner.id, winner);
  }

  /** Creates or merges a record, and resolves to the stored winner. */
  async function putRecord(table, kind, input) {
    const incoming = RECORD_SCHEMAS[kind].parse(input);
    return commitInGroup(() => mergeIntoTable(table, kind, incoming));
  }

  /** Tombstones a record and its descendants. Call `purgeDeletedData` afterwards. */
  const writeTombstones = database.transaction((table, kind, id) => {
    if (table.getRecord(kind, id) === null) return;
    table.writeRecord(kind, id, null);
    for (const child of table.listChildren(kind, id)) writeTombstones(table, child.kind, child.id);
    if (kind !== 'photos') return;
    for (const size of Object.keys(PHOTO_SIZES)) {
      fileDeletions.scheduleDeletion(getPhotoPath(table.ownerId, id, size));
    }
  });

  async function deleteRecord(table, kind, id) {
    writeTombstones(table, kind, id);
    await fileDeletions.purgeDeletedData();
  }

  return { putRecord, deleteRecord, writeTombstones };
}
