const formatText = value =>
  (typeof value === 'object'
    ? JSON.stringify(value)
    : String(value)
  ).toWellFormed();

function listPairs(entries) {
  return entries.flatMap(([name, value]) =>
    [value].flat().map(item => [name, item]),
  );
}

const encodeForm = entries =>
  new URLSearchParams(
    listPairs(entries).map(([name, value]) => [name, formatText(value)]),
  );

function encodeMultipart(entries) {
  const formData = new FormData();
  for (const [name, value] of listPairs(entries)) {
    formData.append(
      name,
      Buffer.isBuffer(value) ? new Blob([value]) : formatText(value),
    );
  }
  return formData;
}

const ENCODER_BY_MEDIA_TYPE = {
  '': () => undefined,
  'application/json': entries =>
    new Blob([JSON.stringify(Object.fromEntries(entries))], {
      type: 'application/json',
    }),
  'application/x-www-form-urlencoded': encodeForm,
  'multipart/form-data': encodeMultipart,
};

/**
 * Sends `valueByField`, a Map from the fields of `operation`, and resolves to
 * `{ status, text }`. `rawBody` replaces the body and its headers.
 */
export async function sendRequest(
  baseUrl,
  operation,
  { valueByField, headers, rawBody },
) {
  const listEntries = location =>
    [...valueByField]
      .filter(([field, value]) => field.in === location && value !== undefined)
      .map(([field, value]) => [field.name, value]);
  const encodeValues = location =>
    Object.fromEntries(
      listEntries(location).map(([name, value]) => [
        name,
        encodeURIComponent(formatText(value)),
      ]),
    );
  const pathValues = encodeValues('path');
  const path = operation.path.replace(
    /{(\w+)}/g,
    (_, name) => pathValues[name] ?? '%',
  );
  const response = await fetch(
    `${baseUrl}${path}?${encodeForm(listEntries('query'))}`,
    {
      method: operation.method,
      redirect: 'manual',
      headers: { ...headers, ...encodeValues('header'), ...rawBody?.headers },
      body: rawBody
        ? rawBody.body
        : ENCODER_BY_MEDIA_TYPE[operation.mediaType](listEntries('body')),
    },
  );
  return { status: response.status, text: await response.text() };
}
