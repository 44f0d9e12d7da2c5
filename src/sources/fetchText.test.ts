// On a phone axios uses XMLHttpRequest, which it looks for when it is imported.
// test/faults/ covers the same function over real sockets.

/** Has React Native's default for `withCredentials`. */
class FakeXmlHttpRequest {
  static lastSent: FakeXmlHttpRequest;

  withCredentials = true;
  status = 0;
  responseText = '';
  onloadend: (() => void) | null = null;

  open = jest.fn();
  setRequestHeader = jest.fn();
  getAllResponseHeaders = () => '';
  abort = jest.fn();

  send() {
    FakeXmlHttpRequest.lastSent = this;
  }

  respond(body: string) {
    this.status = 200;
    this.responseText = body;
    this.onloadend?.();
  }
}

Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });

const { fetchText } =
  jest.requireActual<typeof import('./fetchText')>('./fetchText');

async function startRequest() {
  const body = fetchText('/data');
  await jest.advanceTimersByTimeAsync(0);
  return { body, request: FakeXmlHttpRequest.lastSent };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

describe('fetchText', () => {
  it('disables cookies', async () => {
    const { request } = await startRequest();
    expect(request.withCredentials).toBe(false);
  });

  it('returns a JSON body as text', async () => {
    const { body, request } = await startRequest();
    request.respond('{"value":1}');
    await expect(body).resolves.toBe('{"value":1}');
  });

  it('accepts a response just before the timeout', async () => {
    const { body, request } = await startRequest();
    jest.advanceTimersByTime(9_999);
    request.respond('text');
    await expect(body).resolves.toBe('text');
  });

  it('aborts the request after 10 s', async () => {
    const { body, request } = await startRequest();
    jest.advanceTimersByTime(10_000);
    await expect(body).rejects.toThrow('GET /data timed out after 10000 ms');
    expect(request.abort).toHaveBeenCalled();
  });

  it('clears its timer after a response', async () => {
    const { body, request } = await startRequest();
    request.respond('text');
    await body;
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects a body over 2 MB', async () => {
    const { body, request } = await startRequest();
    request.respond('x'.repeat(2_000_001));
    await expect(body).rejects.toThrow('more than 2000000 characters');
  });
});
