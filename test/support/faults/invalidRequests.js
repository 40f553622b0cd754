import { MAX_UPLOAD_BYTE_COUNT } from '@rehal/domain/uploads';
import { listMutations } from './mutations.js';

const JSON_TYPE = 'application/json';
const NESTING_DEPTH = 50_000;
const TRUNCATED_BYTE_COUNT = 40;

const INVALID_BODIES = {
  'truncated JSON': '{"id":',
  'a JSON null': 'null',
  'oversized JSON': JSON.stringify({ text: 'x'.repeat(300_000) }),
};
const UNUSUAL_HEADERS = [
  { Range: 'bytes=999999999-' },
  { 'If-Match': '"absent"' },
  { 'Accept-Language': '__proto__;q=x', 'Idempotency-Key': "' $1 :name ?" },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Type': 'multipart/form-data; boundary=absent' },
  { Authorization: "Bearer '$1" },
];

function listFieldVariants(request, partName) {
  return listMutations(request[partName] ?? {}, partName).map(
    ({ label, input, mustBeRefused }) => ({
      label,
      [partName]: input,
      // The other parts turn every value into text, and a route may ignore or shorten it.
      mustBeRefused: mustBeRefused && partName === 'body',
    }),
  );
}

function listParamVariants(request) {
  return listFieldVariants(request, 'params').filter(({ params }) =>
    Object.values(params).every((value) => typeof value === 'string'),
  );
}

function listRawBodyVariants({ method, body = {} }) {
  if (method === 'GET') return [];
  const headers = { 'Content-Type': JSON_TYPE };
  // JSON.stringify cannot produce this depth, but JSON.parse accepts it.
  const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  const nestedBodies = Object.keys(body).map((key) => [
    `deeply nested ${key}`,
    JSON.stringify({ ...body, [key]: '<nested>' }).replace('"<nested>"', nestedArrays),
  ]);
  return [...Object.entries(INVALID_BODIES), ...nestedBodies].map(([label, rawBody]) => ({
    label,
    headers,
    rawBody,
    mustBeRefused: true,
  }));
}

function listFileVariants({ file }) {
  if (!file) return [];
  const oversizedFile = Buffer.concat([file], MAX_UPLOAD_BYTE_COUNT + 1);
  return [
    { label: 'no file', file: undefined, mustBeRefused: true },
    { label: 'an empty file', file: Buffer.alloc(0), mustBeRefused: true },
    { label: 'an HTML file', file: Buffer.from('<!doctype html>'), mustBeRefused: true },
    { label: 'an oversized file', file: oversizedFile, mustBeRefused: true },
    { label: 'a truncated file', file: file.subarray(0, TRUNCATED_BYTE_COUNT) },
  ];
}

/** Returns copies of `request` with one fault each, plus `label` and `mustBeRefused`. */
export function listInvalidRequests(request) {
  return [
    ...listParamVariants(request),
    ...['query', 'body', 'form'].flatMap((name) => listFieldVariants(request, name)),
    ...listRawBodyVariants(request),
    ...listFileVariants(request),
    ...UNUSUAL_HEADERS.map((headers) => ({ label: JSON.stringify(headers), headers })),
    { label: 'invalid percent-encoding', pattern: `${request.pattern}%E0%A4`, mustBeRefused: true },
  ].map((variant) => ({ ...request, ...variant }));
}
