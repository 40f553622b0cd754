function formatText(value) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
}

/** An array repeats its key. */
function listFields(fields = {}) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((item) => [key, formatText(item)]));
}

function encodeBody({ rawBody, body, form, file }) {
  if (rawBody) return rawBody;
  if (body) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!file) return form && new URLSearchParams(listFields(form));
  const formData = new FormData();
  for (const [key, text] of listFields(form)) formData.append(key, text);
  formData.append('file', new Blob([file]), 'upload');
  return formData;
}

/** Sends a request of validRequests.js or invalidRequests.js. `reply` is null unless it is JSON. */
export async function sendRequest(serverUrl, request) {
  const { method, pattern, params, query, token, headers } = request;
  const path = pattern.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(formatText(params[name])),
  );
  const response = await fetch(`${serverUrl}${path}?${new URLSearchParams(listFields(query))}`, {
    method,
    headers: { Authorization: `Bearer ${token}`, ...headers },
    body: encodeBody(request),
    redirect: 'manual',
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, reply: isJson ? JSON.parse(text) : null };
}
