// The schemas in core type each reply where it is read.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = any;
type Headers = Record<string, string>;

/** Calls the API. A refusal rejects with an error that has its `status`, `code` and `fields`. */
export class Client {
  readonly url: string;
  readonly headers: Headers;

  constructor(url: string, headers: Headers = {}) {
    this.url = url;
    this.headers = headers;
  }

  async call(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Json> {
    const reply = await fetch(this.url + path, {
      method,
      headers: {
        ...this.headers,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const answer: Json = JSON.parse(await reply.text());
    if (!reply.ok) throw Object.assign(new Error(), answer, { status: reply.status });
    return answer;
  }

  get(path: string, headers?: Headers): Promise<Json> {
    return this.call('GET', path, undefined, headers);
  }

  /** The items of every page. */
  async list(path: string, cursor?: string): Promise<Json[]> {
    const query = cursor ? `${path.includes('?') ? '&' : '?'}cursor=${cursor}` : '';
    const { items, next } = await this.get(path + query);
    return next ? [...items, ...(await this.list(path, next))] : items;
  }

  post(path: string, body?: unknown, headers?: Headers): Promise<Json> {
    return this.call('POST', path, body, headers);
  }

  put(path: string, body?: unknown): Promise<Json> {
    return this.call('PUT', path, body);
  }

  patch(path: string, body?: unknown): Promise<Json> {
    return this.call('PATCH', path, body);
  }

  delete(path: string, body?: unknown): Promise<Json> {
    return this.call('DELETE', path, body);
  }
}
