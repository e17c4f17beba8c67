import { randomUUID } from 'node:crypto';
import { readConfig } from '../config';
import { startServer } from '../serve';
import { createStudio } from '../studios/createStudio';
import { httpClient } from './client';
import { scratchSettings } from './scratch';

export const PASSWORD = 'correct horse battery';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A real server on loopback over a database of its own. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const scratch = await scratchSettings();
  const env = { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...scratch.env, ...settings };
  const server = await startServer(readConfig(env));
  server.services.config.PUBLIC_URL ??= server.url;
  const anonymous = httpClient(server.url);
  const account = ({ accessToken, refreshToken, user }) => ({
    ...httpClient(server.url, accessToken),
    refreshToken,
    user,
    email: user.email,
    password: PASSWORD,
  });

  /** An empty studio in Europe/Warsaw, with a signed-in administrator. All its sample data is invented. */
  async function emptyStudio() {
    const email = newEmail();
    const { studioId } = await createStudio(server.services, {
      name: 'Gloss Works',
      timezone: 'Europe/Warsaw',
      currency: 'PLN',
      country: 'PL',
      adminName: 'Olga Owner',
      adminEmail: email,
      adminPassword: PASSWORD,
    });
    const admin = account(await anonymous.post('/auth/login', { email, password: PASSWORD }));
    let cars = 0;
    return {
      id: studioId,
      admin,
      async addEmployee(fields = {}) {
        const { inviteUrl } = await admin.post('/users', {
          name: 'Emil Employee',
          email: newEmail(),
          role: 'employee',
          ...fields,
        });
        return account(
          await anonymous.post('/auth/accept-invite', {
            token: inviteUrl.split('/').at(-1),
            password: PASSWORD,
          }),
        );
      },
      /** A customer with one vehicle. */
      async addCar(customerFields = {}, vehicleFields = {}) {
        const customer = await admin.post('/customers', { name: `Customer ${++cars}`, ...customerFields });
        const vehicle = await admin.post('/vehicles', {
          customerId: customer.id,
          plate: `TS${10_000 + cars}`,
          make: 'Audi',
          model: 'Q5',
          ...vehicleFields,
        });
        return { customer, vehicle };
      },
    };
  }

  /** A studio with stations Wash 1 and Wash 2, a 90-minute Premium wash, and Łukasz Wójcik's Audi KR7H219. */
  async function studio() {
    const empty = await emptyStudio();
    const { admin } = empty;
    const stations = [
      await admin.post('/stations', { name: 'Wash 1' }),
      await admin.post('/stations', { name: 'Wash 2' }),
    ];
    const service = await admin.post('/services', {
      name: 'Premium wash',
      durationMin: 90,
      price: '180.00',
      vatRate: '23',
    });
    const { customer, vehicle } = await empty.addCar(
      { name: 'Łukasz Wójcik', phone: '+48512345678', email: 'lukasz@example.com' },
      { plate: 'KR7H219' },
    );
    const bookingBody = (start: string, fields = {}) => ({
      customerId: customer.id,
      vehicleId: vehicle.id,
      stationId: stations[0].id,
      serviceIds: [service.id],
      start,
      ...fields,
    });
    return {
      ...empty,
      stations,
      service,
      customer,
      vehicle,
      bookingBody,
      book: (start: string, fields = {}) => admin.post('/bookings', bookingBody(start, fields)),
    };
  }

  return {
    ...server,
    env,
    anonymous,
    emptyStudio,
    studio,
    async close() {
      await server.close();
      await scratch.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestStudio = Awaited<ReturnType<TestServer['studio']>>;
