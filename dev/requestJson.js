/** Calls one of the local control servers: the network shaper or the fake push gateway. */
export async function requestJson(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
  return response.json();
}
