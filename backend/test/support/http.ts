type Answer = { status: number; headers: Headers; text: string; body: unknown };

type Sent = {
  token?: string;
  /** A string or buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
};

/** A request without the API client's help, such as `send(backend, 'GET /me', { token })`. */
export async function send(
  server: { url: string },
  methodAndPath: string,
  { token, body, headers }: Sent = {},
): Promise<Answer> {
  const [method, path] = methodAndPath.split(' ');
  const response = await fetch(`${server.url}${path}`, {
    method,
    redirect: 'manual',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' || body instanceof Buffer ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}
