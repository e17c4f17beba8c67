import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { operationsOf, requestFor, type IdFor, type Operation } from './openApiRequests';
import { serverForSuite } from './suite';
import { busyStudio, rowsOf } from './tenancy';

const MARK = 'Zanzibar';
const SEARCH = MARK.slice(0, -1);

const server = await serverForSuite();
const theirs = await busyStudio(server, MARK);
const theirRows = await rowsOf(server, theirs.id);
const theirIds = Object.values(theirRows).flatMap((rows) =>
  rows.flatMap(({ id }) => (id ? [String(id)] : [])),
);
const operations = operationsOf(await server.anonymous.get('/openapi.json')).filter(
  ({ security }) => security?.length !== 0,
);

/** The kind of row that a place names: by its field, such as `stationId`, or else by the route's resource. */
function kindAt({ path }: Operation, place: string): string {
  const kinds = Object.keys(theirs.ids);
  const named = kinds.find((kind) => place.toLowerCase().includes(`${kind}id`));
  return named ?? kinds.find((kind) => path.startsWith(`/${kind}`)) ?? 'customer';
}

function placesOf(operation: Operation): string[] {
  const places: string[] = [];
  requestFor(operation, (place) => void places.push(place), SEARCH);
  return places;
}

async function call(operation: Operation, idFor: IdFor, token?: string) {
  const { url, body } = requestFor(operation, idFor, SEARCH);
  const response = await fetch(new URL(url, server.url), {
    method: operation.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const bytes = new Uint8Array(await response.arrayBuffer());
  const files = response.headers.get('content-type')?.includes('zip')
    ? Object.values(unzipSync(bytes))
    : [bytes];
  return { status: response.status, text: Buffer.concat(files).toString() };
}

const tracesIn = (text: string, except?: string) =>
  [MARK, ...theirIds].filter((trace) => trace !== except && text.toLowerCase().includes(trace.toLowerCase()));

test('the walk finds the ids in a request, and builds one that its owner can send', async () => {
  const booking = operations.find(({ method, path }) => method === 'POST' && path === '/bookings')!;
  expect(placesOf(booking)).toEqual(expect.arrayContaining(['body.vehicleId', 'body.serviceIds']));
  const owner = await busyStudio(server, MARK);
  const { status, text } = await call(
    booking,
    (place) => owner.ids[kindAt(booking, place)],
    owner.admin.token,
  );
  expect([status, tracesIn(text)]).toEqual([201, [MARK]]);
});

for (const operation of operations) {
  test(`${operation.method} ${operation.path} needs a sign-in and keeps to its own studio`, async () => {
    const ours = await busyStudio(server, 'Ours');
    const ownIds: IdFor = (place, required) => (required ? ours.ids[kindAt(operation, place)] : undefined);
    const callWith = (target?: string, id?: string) =>
      call(
        operation,
        (place, required) => (place === target ? id : ownIds(place, required)),
        ours.admin.token,
      );

    expect((await call(operation, ownIds)).status).toBe(401);

    for (const place of placesOf(operation)) {
      const foreignId = theirs.ids[kindAt(operation, place)];
      const [foreign, unknown] = [await callWith(place, foreignId), await callWith(place, randomUUID())];
      expect(foreign.status, `${place} is answered like an id that does not exist`).toBe(unknown.status);
      expect(foreign.status).toBeLessThan(500);
      expect(tracesIn(foreign.text, foreignId), place).toEqual([]);
    }

    const own = await callWith();
    expect(own.status).toBeLessThan(500);
    expect(tracesIn(own.text)).toEqual([]);
    expect(tracesIn(JSON.stringify(await rowsOf(server, ours.id)))).toEqual([]);
    expect(await rowsOf(server, theirs.id)).toEqual(theirRows);
  });
}
