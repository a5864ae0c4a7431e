import { buildRouteUrl } from '@lesson-tracker/domain/routes/api-client';

import { sendFileRequest } from '../support/file-fixture';

/** Sends `input` without validating it. `body` is the parsed JSON response, or undefined for a file. */
export async function sendRouteRequest(server, { token }, route, input) {
  const jsonBody = ['GET', 'DELETE'].includes(route.method)
    ? undefined
    : JSON.stringify(input.body === undefined ? {} : input.body);
  const response = await sendFileRequest(server.url + buildRouteUrl(route, input), {
    method: route.method,
    headers: {
      'content-type': route.requestMediaType ?? 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: input.bytes ?? jsonBody,
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return { ...response, body: isJson ? JSON.parse(response.bytes) : undefined };
}

/** Returns the path and value of each property of `value`, at every depth. */
export function listFields(value, parentPath = []) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, value: child }, ...listFields(child, path)];
  });
}

/** Returns a copy of `parent` that has `value` at the path. */
export function replaceField(parent, [key, ...childPath], value) {
  if (key === undefined) return value;
  const child = replaceField(parent?.[key], childPath, value);
  return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
}
