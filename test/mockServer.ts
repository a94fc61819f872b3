/** Replaces `fetch` with responses that each test declares. */
export const API_URL = 'https://pinpost.example.com';

interface MockRequest {
  route: string;
  params: URLSearchParams;
  headers: Headers;
  body: any;
}

let handlers: { pattern: RegExp; response: unknown }[] = [];
let requests: MockRequest[] = [];

/** In `route`, such as "PUT /drops/:id", a parameter matches one path segment. */
function compileRoute(route: string) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
}

async function handleFetch(input: RequestInfo, init?: RequestInit) {
  const fetchRequest = new Request(input, init);
  const url = new URL(fetchRequest.url);
  const isJson = fetchRequest.headers.get('Content-Type') === 'application/json';
  const request = {
    route: `${fetchRequest.method} ${url.pathname}`,
    params: url.searchParams,
    headers: fetchRequest.headers,
    body: isJson ? JSON.parse(await fetchRequest.text()) : undefined,
  };
  requests.push(request);

  const handler = handlers.findLast(({ pattern }) => pattern.test(request.route));
  if (!handler) {
    return buildErrorResponse(404, 'not_found');
  }
  const result =
    typeof handler.response === 'function' ? await handler.response(request) : handler.response;
  return result instanceof Response ? result : new Response(JSON.stringify(result ?? null));
}

export function buildErrorResponse(status: number, code: string, details?: object) {
  return new Response(JSON.stringify({ code, message: code, details }), { status });
}

export const mockServer = {
  reset() {
    handlers = [];
    requests = [];
    globalThis.fetch = handleFetch;
  },

  /** `response` is a JSON body, or a function from the request to a body or a Response. */
  setResponse(route: string, response?: unknown) {
    handlers.push({ pattern: compileRoute(route), response });
  },

  /** Like `setResponse`, but any other response for `route` takes priority. */
  setDefaultResponse(route: string, response: unknown) {
    handlers.unshift({ pattern: compileRoute(route), response });
  },

  setItems(route: string, items: unknown[]) {
    this.setResponse(route, { items, nextCursor: null });
  },

  setError(route: string, status: number, code: string, details?: object) {
    this.setResponse(route, () => buildErrorResponse(status, code, details));
  },

  setUnreachable(route: string) {
    this.setResponse(route, () => Promise.reject(new TypeError('Network request failed')));
  },

  listRequests(route: string) {
    return requests.filter((request) => compileRoute(route).test(request.route));
  },
};
