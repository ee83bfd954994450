import {
  type Api,
  ApiError,
  type Call,
  createApi,
  type DownloadedFile,
  isErrorCode,
  type LocalFile,
  routeUrl,
} from '@batente/domain';
import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { parse as parseContentDisposition } from 'content-disposition';
import { retryWhileBusy } from './retry';

const TIMEOUT_MS = 20_000;

function formWith({ blob, uri, name, mimeType }: LocalFile): FormData {
  const form = new FormData();
  // A phone's networking layer reads the file from its address.
  form.append('file', blob ?? ({ uri, name, type: mimeType } as unknown as Blob), name);
  return form;
}

function fileIn({ data, headers }: AxiosResponse<ArrayBuffer>): DownloadedFile {
  return {
    name: parseContentDisposition(String(headers['content-disposition'])).parameters.filename ?? 'file',
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data),
  };
}

/** Whatever does not answer in our own words, such as a proxy or a captive portal, is not our server. */
function refusalIn({ data, status }: AxiosResponse): ApiError {
  try {
    const { code, message, fields } =
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    if (isErrorCode(code)) return new ApiError(code, fields);
    // A server that is newer than the app.
    if (/^[a-z][a-z\d_]*$/.test(code ?? '') && typeof message === 'string') return new ApiError('refused');
  } catch {
    // Not JSON.
  }
  return new ApiError(status === 413 ? 'too_large' : 'unreachable');
}

export function createHttpApi(serverUrl: string, currentToken: () => string | null): Api {
  const http = axios.create({ baseURL: `${serverUrl}/api`, validateStatus: null });

  async function exchange({
    route,
    params,
    query,
    body,
    signal,
    onProgress,
    idempotencyKey,
  }: Call): Promise<AxiosResponse> {
    const token = currentToken();
    const call = new AbortController();
    signal?.addEventListener('abort', () => call.abort());

    // The time limit counts from the last progress, so that a large file on a slow line still arrives.
    let timer = setTimeout(() => call.abort(), TIMEOUT_MS);
    function noteProgress({ progress, upload }: AxiosProgressEvent): void {
      clearTimeout(timer);
      timer = setTimeout(() => call.abort(), TIMEOUT_MS);
      if (upload) onProgress?.(progress ?? 0);
    }

    try {
      return await http.request({
        method: route.method,
        url: routeUrl(route, params),
        params: query,
        signal: call.signal,
        // A phone stops the app's timers in a pocket, but not the request's own.
        timeout: route.body === 'file' || route.response === 'file' ? 0 : TIMEOUT_MS,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
          ...(route.body === 'file' && { 'content-type': 'multipart/form-data' }),
        },
        ...(route.body === 'file'
          ? { data: formWith(body as LocalFile), onUploadProgress: noteProgress }
          : { data: body }),
        ...(route.response === 'file' && { responseType: 'arraybuffer', onDownloadProgress: noteProgress }),
      });
    } catch (error) {
      throw signal?.aborted ? error : new ApiError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function send(call: Call): Promise<unknown> {
    const response = await exchange(call);
    if (response.status >= 300 || (typeof response.data === 'string' && response.status !== 204))
      throw refusalIn(response);
    return call.route.response === 'file' ? fileIn(response) : call.route.response && response.data;
  }

  return createApi((call) => retryWhileBusy(() => send(call), call.signal));
}
