import { MINUTE_MS, SECOND_MS } from '@rehal/domain/time';
import { recordServerTime } from '../store/serverClock';
import { expireSession, useTokenStore } from '../store/session';
import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** A query string or a form would send an absent value as the text "null" or "undefined". */
function listPresentEntries(fields = {}) {
  return Object.entries(fields).filter(([, value]) => value !== undefined && value !== null);
}

function formatQueryString(query) {
  const entries = listPresentEntries(query);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

function getAuthHeaders() {
  const { token } = useTokenStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function encodeBody(files, { body, file }) {
  if (!file) {
    return body
      ? { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } }
      : {};
  }
  const formData = new FormData();
  for (const [name, value] of listPresentEntries(body)) formData.append(name, String(value));
  formData.append('file', await files.openUploadFile(file));
  return { body: formData };
}

async function fetchJson(url, options) {
  try {
    const response = await fetch(url, options);
    return { response, data: response.status === 204 ? null : await response.json() };
  } catch (error) {
    // A body that is not JSON comes from a proxy or a captive portal, not from the server.
    throw new ApiError({ code: NETWORK_ERROR_CODE, message: error.message });
  }
}

export function createApiClient({ serverUrl, tokenStorage, files }) {
  /** With `file` (`{ uri }` or `{ path }`), sends multipart data with `body` as its other fields. */
  async function sendRequest({ method, path, query, body, file, headers }) {
    const { token } = useTokenStore.getState();
    const authHeaders = getAuthHeaders();
    const encoded = await encodeBody(files, { body, file });
    const { response, data } = await fetchJson(
      `${serverUrl}/api${path}${formatQueryString(query)}`,
      {
        method,
        headers: { ...authHeaders, ...encoded.headers, ...headers },
        body: encoded.body,
        signal: AbortSignal.timeout(file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      },
    );

    const serverTime = response.headers.get('X-Server-Time');
    // A cached response carries the time at which it was first sent.
    const isFresh = response.headers.get('Cache-Control') === 'no-store';
    if (serverTime && isFresh) recordServerTime(Date.parse(serverTime));
    if (response.ok) return data;

    const isCurrentToken = token !== null && token === useTokenStore.getState().token;
    if (response.status === 401 && isCurrentToken) await expireSession({ tokenStorage });
    throw new ApiError({ ...data.error, status: response.status });
  }

  return {
    serverUrl,
    getAuthHeaders,
    sendRequest,
    get: (path, query) => sendRequest({ method: 'GET', path, query }),
    post: (path, body) => sendRequest({ method: 'POST', path, body }),
    put: (path, body) => sendRequest({ method: 'PUT', path, body }),
    patch: (path, body) => sendRequest({ method: 'PATCH', path, body }),
    delete: (path) => sendRequest({ method: 'DELETE', path }),
  };
}
