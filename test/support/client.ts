import { ApiError, type Call, createApi, type LocalFile, routeUrl } from '@batente/domain';

export function fileOf(name: string, content: BlobPart, mimeType = 'application/octet-stream'): LocalFile {
  const blob = new Blob([content], { type: mimeType });
  return { name, mimeType, blob, size: blob.size, uri: '' };
}

/** One call over real HTTP, answered with the raw response. */
export function send(
  serverUrl: string,
  token: string | null,
  { route, params, query = {}, body, idempotencyKey }: Call,
) {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  );
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  if (idempotencyKey) headers.set('idempotency-key', idempotencyKey);
  let payload;
  if (route.body === 'file' && body) {
    payload = new FormData();
    payload.append('file', (body as LocalFile).blob!, (body as LocalFile).name);
  } else if (body !== undefined) {
    headers.set('content-type', 'application/json');
    payload = JSON.stringify(body);
  }
  return fetch(`${serverUrl}/api${routeUrl(route, params)}?${search}`, {
    method: route.method,
    headers,
    body: payload,
  });
}

/** The `Api` over real HTTP. A refusal rejects with the `status`, `code` and `fields` that the server sent. */
export function apiAt(serverUrl: string, currentToken: () => string | null = () => null) {
  return createApi(async (call) => {
    const response = await send(serverUrl, currentToken(), call);
    if (!response.ok) {
      const { code, fields } = await response.json();
      throw Object.assign(new ApiError(code, fields), { status: response.status });
    }
    if (call.route.response !== 'file') return call.route.response && response.json();
    return {
      name: response.headers.get('content-disposition')?.match(/filename="?([^";]+)/)?.[1],
      mimeType: response.headers.get('content-type'),
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  });
}
