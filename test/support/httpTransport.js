/** Returns a `send` for createClient that calls a listening server. */
export const createHttpTransport =
  serverUrl =>
  async ({method, path, body, headers}) => {
    const response = await fetch(`${serverUrl}/v1${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {'content-type': 'application/json', ...headers},
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: text ? JSON.parse(text) : undefined,
    };
  };
