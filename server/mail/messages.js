import { formatLongDate } from '@skinloupe/domain/dates.js';
import { RESET_CODE_LIFETIME_MINUTES } from '@skinloupe/domain/limits.js';
import { getReportFileName } from '@skinloupe/domain/report.js';

export function buildResetMessage(email, code) {
  return {
    to: email,
    subject: 'Your Skinloupe reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Skinloupe within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this email. Your password has not changed.',
    ].join('\n\n'),
  };
}

export function buildReportMessage({ profile, client, session, sendId, pdf }) {
  return {
    // A retry keeps the Message-ID, so that a mailbox can recognize a duplicate.
    messageId: `<${sendId}@reports.skinloupe>`,
    to: client.email,
    replyTo: { name: profile.displayName, address: profile.email },
    subject: `Your skin report from ${profile.businessName ?? profile.displayName}`,
    text: [
      `Hello ${client.name},`,
      `Thank you for your visit on ${formatLongDate(session.sessionDate)}. Your skin report is attached, with your treatment, post-care and home routine.`,
      'If you have any questions, just reply to this email.',
      ['Warm regards,', profile.displayName, profile.businessName].filter(Boolean).join('\n'),
    ].join('\n\n'),
    attachments: [
      {
        filename: getReportFileName(client, session),
        contentType: 'application/pdf',
        content: pdf,
      },
    ],
  };
}
