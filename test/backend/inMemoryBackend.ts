import { API_BASE_PATH, type Endpoint } from '@crewdocket/domain/api/endpoint';
import { ApiError, createApiError, type ErrorCode } from '@crewdocket/domain/errors';
import { assertEndpointAccess } from '@crewdocket/domain/rules/endpointAccess';
import { parseInput } from '@crewdocket/domain/validation';

import { DEFAULT_TEMPLATE_FIELDS } from '@/test/support/starterTemplates';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { ATTACHMENT_ROUTES } from './attachmentRoutes';
import { createManagerActions } from './managerActions';
import { PHONE_APPOINTMENT_ROUTES } from './phoneAppointmentRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { createState } from './state';
import { SYNC_ROUTES } from './syncRoutes';
import { WORK_ROUTES } from './workRoutes';

/** `unreachable` rejects at once, `timeout` never responds, and an error code is the response. */
type Failure = 'unreachable' | 'timeout' | ErrorCode;

const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...WORK_ROUTES,
  ...PHONE_APPOINTMENT_ROUTES,
  ...REPORT_ROUTES,
  ...ATTACHMENT_ROUTES,
  ...SYNC_ROUTES,
].map((route) => {
  const pathPattern = route.endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  return { ...route, pattern: new RegExp(`^${API_BASE_PATH}${pathPattern}$`) };
});

function findRoute(method, { pathname }: URL) {
  const route = ROUTES.find(
    ({ endpoint, pattern }) => endpoint.method === method && pattern.test(pathname),
  );
  if (route === undefined) {
    throw createApiError('unknown_route');
  }
  return route;
}

function authorizeRequest(state, endpoint, headers) {
  const now = state.getCurrentTime();
  const accessToken = new Headers(headers).get('authorization')?.replace('Bearer ', '');
  const session = state.sessions.find(
    ({ expiryByAccessToken }) => expiryByAccessToken.get(accessToken) > now,
  );
  if (session === undefined) {
    throw createApiError('unauthenticated');
  }
  assertEndpointAccess(endpoint.access, { ...session, role: session.user.role }, now);
  return session;
}

async function runRoute(state, { endpoint, pattern, handle }, url: URL, init) {
  const session =
    endpoint.access === 'public' ? undefined : authorizeRequest(state, endpoint, init.headers);
  const result = await handle({
    state,
    session,
    user: session?.user,
    params: endpoint.params && parseInput(endpoint.params, pattern.exec(url.pathname).groups),
    query: endpoint.query && parseInput(endpoint.query, Object.fromEntries(url.searchParams)),
    body: endpoint.body && parseInput(endpoint.body, JSON.parse(init.body)),
    file: endpoint.upload && init.body.get('file'),
  });
  if (endpoint.download) {
    return new Response(result, { headers: { 'content-type': endpoint.download.contentType } });
  }
  // Parsing removes the fields that only the state holds, such as passwords.
  return endpoint.response
    ? Response.json(endpoint.response.parse(result))
    : new Response(null, { status: 204 });
}

function rejectWithFailure(failure: Failure, signal: AbortSignal) {
  return new Promise((_resolve, reject) => {
    if (failure === 'timeout') {
      signal.addEventListener('abort', () => reject(signal.reason));
    } else if (failure === 'unreachable') {
      reject(new TypeError('Network request failed'));
    } else {
      reject(createApiError(failure));
    }
  });
}

/** The phone's part of the API for one company, as a replacement for `fetch`. */
export function createInMemoryBackend(getCurrentTime = () => new Date()) {
  const state = createState(getCurrentTime);
  const manager = createManagerActions(state);
  manager.saveTemplate(DEFAULT_TEMPLATE_FIELDS);
  let failureRules = [];

  async function sendRequest(address: string, init) {
    try {
      const url = new URL(address);
      const route = findRoute(init.method, url);
      const rule = failureRules.find(
        ({ endpoint = route.endpoint, count }) => endpoint === route.endpoint && count > 0,
      );
      if (rule !== undefined) {
        rule.count -= 1;
        await rejectWithFailure(rule.failure, init.signal);
      }
      return await runRoute(state, route, url, init);
    } catch (error) {
      if (error instanceof ApiError) {
        return Response.json(error.toBody(), { status: error.status });
      }
      throw error;
    }
  }

  return {
    /** A reserved name that never resolves. */
    url: 'https://backend.invalid',
    state,
    manager,
    sendRequest,

    /** Fails the next `count` requests to `endpoint`. The default is every request. */
    failRequests(failure: Failure, scope: { endpoint?: Endpoint; count?: number } = {}) {
      failureRules.push({ failure, count: Infinity, ...scope });
    },

    clearFailures() {
      failureRules = [];
    },
  };
}
