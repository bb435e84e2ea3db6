import { ApiError, ConnectionError } from './errors.js';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 60_000;

const UNEXPECTED_RESPONSE = { code: 'unexpected_response', message: 'No connection' };
const TOO_LARGE = { code: 'too_large', message: 'This is too large for the server to accept.' };

const isNoContent = (_body, status) => status === 204;
const hasToken = (body) => typeof body?.token === 'string';
const createIdCheck = (id) => (body) => body?.id === id;
const getRecordPath = ({ kind, id }) => (kind === 'profile' ? '/account' : `/${kind}/${id}`);

/** On Android, expo/fetch resolves a broken-off body as if it were complete. */
async function readBytes(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedLength = Number(response.headers.get('Content-Length'));
  if (bytes.length < expectedLength) {
    throw new Error(`Received ${bytes.length} of ${expectedLength} bytes`);
  }
  return bytes;
}

async function readBody(response) {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) return response.json();
  return contentType === 'image/jpeg' ? readBytes(response) : null;
}

function createRefusal({ status, headers }, body) {
  const fallback = status === 413 ? TOO_LARGE : UNEXPECTED_RESPONSE;
  const { code, message } = typeof body?.error?.code === 'string' ? body.error : fallback;
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000 || 0;
  return new ApiError({ status, code, message, retryAfterMs });
}

/** The server's API. Without `getToken`, only the `/auth` calls work. */
export function createApi({ device, getToken }) {
  const activeControllers = new Set();
  const getAuthHeaders = () => (getToken ? { Authorization: `Bearer ${getToken()}` } : {});

  /** Runs `transfer(signal, extendTimeout)`. Every rejection counts as no response. */
  async function runTransfer(timeoutMs, transfer) {
    const controller = new AbortController();
    let timer = setTimeout(() => controller.abort(), timeoutMs);
    function extendTimeout() {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
    }
    activeControllers.add(controller);
    try {
      return await transfer(controller.signal, extendTimeout);
    } catch (cause) {
      throw new ConnectionError(cause);
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  /** `isExpected` recognizes the API's reply, since a captive portal also answers with 200. */
  async function sendRequest(method, path, { json, form, isExpected, timeoutMs }) {
    const headers = { ...getAuthHeaders(), ...(json && { 'Content-Type': 'application/json' }) };
    const options = { method, headers, body: json ? JSON.stringify(json) : form };
    const { response, body } = await runTransfer(
      timeoutMs ?? REQUEST_TIMEOUT_MS,
      async (signal, extendTimeout) => {
        const response = await device.fetch(device.apiUrl + path, { ...options, signal });
        extendTimeout();
        return { response, body: await readBody(response) };
      },
    );
    if (response.ok && isExpected(body, response.status)) return body;
    throw createRefusal(response, body);
  }

  function uploadFile(path, { id, fields = {}, file }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', device.createUploadPart(file));
    const isExpected = createIdCheck(id);
    return sendRequest('POST', path, { form, isExpected, timeoutMs: TRANSFER_TIMEOUT_MS });
  }

  const requestToken = (path, json) => sendRequest('POST', path, { json, isExpected: hasToken });

  return {
    signUp: (json) => requestToken('/auth/signup', json),
    signIn: (json) => requestToken('/auth/signin', json),
    confirmReset: (json) => requestToken('/auth/reset/confirm', json),
    requestReset: (json) =>
      sendRequest('POST', '/auth/reset', { json, isExpected: (_body, status) => status === 202 }),
    signOut: () => sendRequest('POST', '/auth/signout', { isExpected: isNoContent }),
    deleteAccount: () => sendRequest('DELETE', '/account', { isExpected: isNoContent }),

    fetchChanges: (cursor) =>
      sendRequest('GET', `/changes?since=${cursor}`, {
        isExpected: (body) => Array.isArray(body?.changes),
      }),
    putRecord: (entry) =>
      sendRequest('PUT', getRecordPath(entry), {
        json: entry.record,
        isExpected: createIdCheck(entry.id),
      }),
    deleteRecord: (entry) =>
      sendRequest('DELETE', getRecordPath(entry), { isExpected: isNoContent }),

    uploadPhoto: (id, bytes) =>
      uploadFile(`/photos/${id}/file`, {
        id,
        file: { name: 'photo.jpg', type: 'image/jpeg', bytes },
      }),
    downloadPhoto: (id, size) =>
      sendRequest('GET', `/photos/${id}/file?size=${size}`, {
        isExpected: (body) => body instanceof Uint8Array,
      }),
    sendReport: ({ id, sessionId, toEmail, contentHash }, bytes) =>
      uploadFile(`/sessions/${sessionId}/send-report`, {
        id,
        fields: { id, toEmail, contentHash },
        file: { name: 'report.pdf', type: 'application/pdf', bytes },
      }),

    /** Streams `path` to a temporary file and returns its URI. Only a stall times out. */
    downloadToFile: (path, filePath, onProgress) =>
      runTransfer(TRANSFER_TIMEOUT_MS, (signal, extendTimeout) =>
        device.temporaryFiles.downloadFile(device.apiUrl + path, filePath, {
          headers: getAuthHeaders(),
          signal,
          onProgress: (byteCount) => {
            extendTimeout();
            onProgress(byteCount);
          },
        }),
      ),

    abortRequests: () => activeControllers.forEach((controller) => controller.abort()),
  };
}
