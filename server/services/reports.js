import { SEND_FAILURE_MESSAGES } from '@skinloupe/domain/reportSends.js';
import { isCompleted } from '@skinloupe/domain/session.js';
import { ApiError } from '../http/errors.js';
import { buildReportMessage } from '../mail/messages.js';
import { getWriteTarget, requireWriteTarget } from './records.js';

const MAX_DAILY_SENDS = 100;
const DAY_MS = 24 * 60 * 60_000;
const PDF_SIGNATURE = '%PDF-';

export function createReportService({ database, mailer, logger, getOwnerTable }) {
  const deleteOldAttempts = database.prepare(
    'DELETE FROM mail_attempts WHERE owner_id = ? AND started_at < ?',
  );
  const countAttempts = database
    .prepare('SELECT count(*) FROM mail_attempts WHERE owner_id = ?')
    .pluck();
  const insertAttempt = database.prepare(`
    INSERT INTO mail_attempts (owner_id, send_id, started_at) VALUES (?, ?, ?)
    RETURNING id, owner_id AS ownerId, send_id AS sendId`);
  const markFinished = database.prepare('UPDATE mail_attempts SET is_finished = 1 WHERE id = ?');
  const selectUnfinished = database.prepare(
    'SELECT id, owner_id AS ownerId, send_id AS sendId FROM mail_attempts WHERE NOT is_finished',
  );

  const startAttempt = database.transaction((table, send) => {
    deleteOldAttempts.run(table.ownerId, Date.now() - DAY_MS);
    if (countAttempts.get(table.ownerId) >= MAX_DAILY_SENDS) {
      throw new ApiError('rate_limited', `You can email up to ${MAX_DAILY_SENDS} reports a day.`);
    }
    table.writeRecord('reportSends', send.id, {
      ...send,
      ownerId: table.ownerId,
      status: 'sending',
      sentAt: null,
      error: null,
      updatedAt: new Date().toISOString(),
    });
    return insertAttempt.get(table.ownerId, send.id, Date.now());
  });

  const finishAttempt = database.transaction(({ id, ownerId, sendId }, error) => {
    markFinished.run(id);
    const table = getOwnerTable(ownerId);
    const send = table.getRecord('reportSends', sendId);
    // The session may have been deleted during the SMTP conversation.
    if (!send) return;
    const updatedAt = new Date().toISOString();
    const outcome = error ? { status: 'failed', error } : { status: 'sent', sentAt: updatedAt };
    table.writeRecord('reportSends', sendId, { ...send, ...outcome, updatedAt });
  });

  /** Returns the failure message, or null on success. */
  async function deliverMessage(message) {
    try {
      await mailer.sendMail(message);
      return null;
    } catch (error) {
      logger.error({ reason: error.message }, 'report not sent');
      return error.isOutcomeUnknown ? SEND_FAILURE_MESSAGES.unknown : SEND_FAILURE_MESSAGES.refused;
    }
  }

  /** Mails `pdf` and returns the ReportSend. A repeated id mails again only after a failure. */
  async function sendReport(table, send, pdf) {
    const session = requireWriteTarget(table, 'sessions', send.sessionId);
    const previousSend = getWriteTarget(table, 'reportSends', send.id);
    if (previousSend && previousSend.sessionId !== session.id) {
      throw new ApiError('invalid', 'id: Already used for another session');
    }
    if (previousSend && previousSend.status !== 'failed') return previousSend;

    const client = table.getRecord('clients', session.clientId);
    if (!isCompleted(session)) throw new ApiError('not_completed', 'Complete the session first.');
    if (send.toEmail !== client.email) {
      throw new ApiError('wrong_recipient', 'A report goes only to the client’s saved address.');
    }
    if (pdf.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
      throw new ApiError('wrong_file_type', 'file: Must be a PDF');
    }

    const profile = table.getRecord('profile', table.ownerId);
    const message = buildReportMessage({ profile, client, session, sendId: send.id, pdf });
    const attempt = startAttempt(table, send);
    finishAttempt(attempt, await deliverMessage(message));
    return requireWriteTarget(table, 'reportSends', send.id);
  }

  function failInterruptedSends() {
    for (const attempt of selectUnfinished.all()) {
      finishAttempt(attempt, SEND_FAILURE_MESSAGES.unknown);
    }
  }

  return { sendReport, failInterruptedSends };
}
