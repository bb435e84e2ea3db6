/** A plain HTTP client for seeding and tests. */
export function createApiClient(apiUrl, token) {
  /** Returns `{status, headers, body}`, where `body` is parsed JSON or else a Buffer. */
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const hasJson = headers.get('Content-Type')?.startsWith('application/json');
    return {
      status,
      headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Returns the body, and throws unless the request succeeded. */
  async function fetchBody(method, path, body) {
    const response = await sendRequest(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${response.body.error?.message}`,
      );
    }
    return response.body;
  }

  return { sendRequest, fetchBody };
}

export function buildUploadForm(bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), 'upload');
  return form;
}
