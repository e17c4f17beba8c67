import { VERSION_HEADER, type Endpoint } from '@studio/core/contract/endpoint';
import { badInput, fieldMessages, Refusal } from '@studio/core/contract/problem';
import { sync } from '@studio/core/sync/api';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { bookingRoutes } from './bookings';
import { customerRoutes } from './customers';
import { furnishedStudio, OWNER } from './furnish';
import type { Records } from './records';
import { route } from './route';
import { createSessions } from './sessions';

export type StandIn = { adapter: AxiosAdapter; records: Records };

const syncRoute = route(sync, async ({ records, signal }, { query: { cursor, wait } }) => {
  if (wait && records.changesSince(cursor).cursor === cursor) await records.nextChange(wait, signal);
  return records.changesSince(cursor);
});

const patternOf = ({ path }: Endpoint): RegExp => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

function parseInput(endpoint: Endpoint, request: InternalAxiosRequestConfig): unknown {
  const given = {
    params: { ...patternOf(endpoint).exec(request.url ?? '')?.groups },
    query: request.params ?? {},
    body: request.data && JSON.parse(request.data),
  };
  const parts = (['params', 'query', 'body'] as const).map((part) => {
    const parsed = endpoint[part]?.safeParse(given[part]);
    if (parsed?.error) throw badInput(fieldMessages(parsed.error.issues));
    return [part, parsed?.data];
  });
  return Object.fromEntries(parts);
}

/**
 * The backend in memory, as an axios adapter: sign-in, sync, customers, vehicles and bookings of one studio.
 * It keeps no visit figures and ignores Idempotency-Key. Other routes answer 404.
 */
export function createStandIn(): StandIn {
  const records = furnishedStudio();
  const sessions = createSessions(records, OWNER.password);
  const routes = [...sessions.routes, syncRoute, ...customerRoutes, ...bookingRoutes];

  async function answer(request: InternalAxiosRequestConfig) {
    const found = routes.find(
      ({ endpoint }) =>
        endpoint.method === request.method?.toUpperCase() && patternOf(endpoint).test(request.url ?? ''),
    );
    if (!found) throw new Refusal(404, { code: 'not_found', message: 'No such route' });
    const { endpoint, handle } = found;
    const token = String(request.headers.get('Authorization')).replace(/^Bearer /, '');
    const userId = endpoint.access === 'public' ? null : sessions.userOf(token).id;
    const context = { records, userId, token, signal: request.signal as AbortSignal | undefined };
    const data = endpoint.response.parse(await handle(context, parseInput(endpoint, request) as never));
    const headers = endpoint.method === 'GET' ? {} : { [VERSION_HEADER]: String(records.version) };
    return { status: endpoint.status ?? 200, data, headers };
  }

  const adapter: AxiosAdapter = async (config) => {
    const response = await answer(config).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: error.problem, headers: {} };
    });
    return { ...response, statusText: '', config };
  };

  return { adapter, records };
}
