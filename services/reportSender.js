import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createLaterTimestamp } from '../domain/dates.js';
import { SEND_FAILURE_MESSAGES } from '../domain/reportSends.js';
import { ApiError } from './errors.js';
import { createKey } from './store/entries.js';
import { adoptServerRecord } from './sync/adoption.js';

/** Identifies the parts of a report that can change after completion: its plan and photos. */
function hashReportContent({ letterhead: _letterhead, findings: _findings, ...content }) {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(content))));
}

const isOutdated = ({ contentHash }, report) =>
  contentHash !== null && contentHash !== hashReportContent(report);

const isDefiniteRefusal = (error) =>
  error instanceof ApiError && (!error.isTransient || error.code === 'rate_limited');

/** Emails reports. A send is never queued or repeated automatically. */
export function createReportSender({ device, store, api, sync, documents }) {
  function storeSend(send) {
    adoptServerRecord(store, createKey('reportSends', send.id, send.sessionId), send);
    return store.persist();
  }

  async function deliverReport({ sessionId, toEmail, sendId }) {
    const { sends } = store.getVisit(sessionId);
    // The sync may have shown that the send being retried did succeed.
    if (sends.some(({ id, status }) => id === sendId && status !== 'failed')) return;

    const report = await documents.loadReport(sessionId);
    const pdf = await documents.printReport(report);
    // Stored first: if no reply comes, this is the truth, and Retry reuses the id.
    const unconfirmedSend = {
      id: sendId,
      sessionId,
      toEmail,
      contentHash: hashReportContent(report),
      status: 'failed',
      error: SEND_FAILURE_MESSAGES.unknown,
      sentAt: null,
      updatedAt: createLaterTimestamp(sends.at(-1)?.updatedAt),
    };
    await storeSend(unconfirmedSend);
    const send = await api
      .sendReport(unconfirmedSend, pdf.bytes)
      .catch((error) => isDefiniteRefusal(error) && { ...unconfirmedSend, error: error.message });
    if (send) await storeSend(send);
  }

  /**
   * Stores the outcome among the visit's sends. `toEmail` is the address that the user confirmed,
   * which the server refuses if the client's has changed since. A failed `sendId` is retried.
   */
  async function sendReport({ sessionId, toEmail, sendId = device.createId() }) {
    await sync.syncRecords();
    await store.runWithVisits([sessionId], () => deliverReport({ sessionId, toEmail, sendId }));
  }

  return { sendReport, isOutdated };
}
