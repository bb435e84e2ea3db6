import { randomUUID } from 'node:crypto';
import { buildUploadForm, createApiClient } from '../../dev/apiClient.js';
import { suggestPlan } from '../../domain/planRules.js';
import { getFindings } from '../../domain/session.js';
import { SMALL_JPEG } from './images.js';
import { CLIENT_FIELDS, COMPLETED_SESSION, PHOTO_FIELDS, PRACTITIONER } from './records.js';

export const SMALL_PDF = Buffer.from('%PDF-1.4 test report');

/** Signs up through the API, and returns its client with shortcuts for creating records. */
export async function createApiAccount(apiUrl, practitioner = PRACTITIONER) {
  const { token, user } = await createApiClient(apiUrl).fetchBody(
    'POST',
    '/auth/signup',
    practitioner,
  );
  const { sendRequest, fetchBody } = createApiClient(apiUrl, token);

  const createClient = (fields) => fetchBody('POST', '/clients', { ...CLIENT_FIELDS, ...fields });

  async function createSession(fields = {}) {
    const clientId = fields.clientId ?? (await createClient()).id;
    return fetchBody('POST', '/sessions', { sessionDate: '2026-03-03', ...fields, clientId });
  }

  const postPhoto = ({ id, clientId }, fields) =>
    sendRequest('POST', '/photos', { ...PHOTO_FIELDS, sessionId: id, clientId, ...fields });

  const uploadFile = (photo, bytes = SMALL_JPEG) =>
    sendRequest('POST', `/photos/${photo.id}/file`, buildUploadForm(bytes));

  async function createUploadedPhoto(session, fields, bytes) {
    const { body: photo } = await postPhoto(session, fields);
    return (await uploadFile(photo, bytes)).body;
  }

  /** Creates a completed session with its suggested plan and a front before photo. */
  async function createVisit(client, fields) {
    const session = await createSession({ ...COMPLETED_SESSION, clientId: client.id, ...fields });
    await fetchBody('PUT', `/plans/${session.id}`, suggestPlan(getFindings(client, session)).plan);
    await createUploadedPhoto(session);
    return session;
  }

  function sendReport(session, { pdf = SMALL_PDF, ...fields } = {}) {
    const form = buildUploadForm(pdf, {
      id: randomUUID(),
      toEmail: CLIENT_FIELDS.email,
      ...fields,
    });
    return sendRequest('POST', `/sessions/${session.id}/send-report`, form);
  }

  return {
    token,
    user,
    sendRequest,
    fetchBody,
    listRecords: async (kind) => (await fetchBody('GET', `/${kind}`)).items,
    createClient,
    createSession,
    postPhoto,
    uploadFile,
    createUploadedPhoto,
    createVisit,
    sendReport,
  };
}
