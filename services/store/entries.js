import { dequal } from 'dequal';
import { createLaterTimestamp } from '../../domain/dates.js';
import { mergeRecords } from '../../domain/merge.js';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas.js';
import { pickFields } from '../../domain/session.js';

// A key is `{kind, id, sessionId}`; `sessionId` is null outside visits. An entry is a key plus:
//   record       the record, null for a tombstone, or undefined while none exists
//   isDirty      the server lacks this version
//   needsUpload  this phone should upload the photo's file
//   error        why the server refused the entry
// The dirty entries are the sync queue, so a record and its queue state are written together.

const LOCAL_SESSION_FIELDS = ['currentStep', 'furthestStep'];

export function createKey(kind, id, sessionId = null) {
  return { kind, id, sessionId: kind === 'sessions' || kind === 'plans' ? id : sessionId };
}

export const getPhotoKey = (photo) => createKey('photos', photo.id, photo.sessionId);

export const isSameKey = (left, right) => left.id === right.id && left.kind === right.kind;

export const isUnsent = (entry) => Boolean(entry.isDirty || entry.needsUpload);

export function countUnsent(entries) {
  const failedCount = entries.filter((entry) => entry.error).length;
  return { waitingCount: entries.filter(isUnsent).length - failedCount, failedCount };
}

/** Flags are omitted when off, which keeps stored entries small and comparable. */
function buildEntry({ kind, id, sessionId }, record, { isDirty, needsUpload, error }) {
  return {
    kind,
    id,
    sessionId,
    record,
    ...(isDirty && { isDirty }),
    ...(needsUpload && { needsUpload }),
    ...(error && (isDirty || needsUpload) && { error }),
  };
}

export const setFlags = (entry, flags) => buildEntry(entry, entry.record, { ...entry, ...flags });

export const createTombstone = (key, flags = {}) => buildEntry(key, null, flags);

/** Validates an edit. Only a real change gets a new stamp, which always exceeds the last one. */
export function applyEdit(entry, changes, nowMs) {
  const fields = RECORD_SCHEMAS[entry.kind].parse({ ...entry.record, ...changes, id: entry.id });
  const record = { ...entry.record, ...fields };
  if (dequal(record, entry.record)) return entry;
  const updatedAt = createLaterTimestamp(entry.record?.updatedAt, nowMs);
  return buildEntry(entry, { ...record, updatedAt }, { ...entry, isDirty: true, error: null });
}

/**
 * Applies the server's copy, from a pull or from the reply to a push. An entry stays dirty exactly
 * while it would change the server's copy, so an edit made during a request survives the reply.
 */
export function applyServerRecord(entry, serverRecord) {
  if (serverRecord === null) return createTombstone(entry);
  if (entry.record === null) return setFlags(entry, { isDirty: true });

  const serverCopy =
    entry.kind === 'sessions' && entry.record
      ? { ...serverRecord, ...pickFields(entry.record, LOCAL_SESSION_FIELDS) }
      : serverRecord;
  const record = entry.isDirty
    ? mergeRecords(entry.kind, serverCopy, { ...serverCopy, ...entry.record })
    : serverCopy;
  return buildEntry(entry, record, {
    isDirty: !dequal(record, serverCopy),
    needsUpload: entry.needsUpload && record.uploadState !== 'uploaded',
    error: entry.error,
  });
}

/** Queues an entry for a restored server. ReportSends are written by the server alone. */
export function markForResend(entry) {
  if (entry.kind === 'reportSends') return entry;
  const needsUpload = entry.kind === 'photos' && entry.record !== null;
  return setFlags(entry, { isDirty: true, needsUpload, error: null });
}
