import { newId, Records } from './records';

export const OWNER = { email: 'olga@example.com', password: 'correct horse battery' };

/** A studio in Europe/Warsaw with its owner, stations Wash 1 and Wash 2, and a 90-minute Premium wash. */
export function furnishedStudio(): Records {
  const records = new Records();
  const { id: studioId } = records.put('studios', {
    id: newId(),
    name: 'Gloss Works',
    timezone: 'Europe/Warsaw',
    currency: 'PLN',
    country: 'PL',
    logoUrl: null,
    reminderHoursBefore: 24,
    qrBaseUrl: null,
    openingHours: null,
    closedDays: [],
    checklist: [],
    templates: {},
    certificateRetentionMonths: 24,
  });
  const active = () => ({ id: newId(), studioId, active: true });
  const owner = active();
  records.put('users', {
    ...owner,
    authSubject: owner.id,
    name: 'Olga Owner',
    email: OWNER.email,
    role: 'admin',
    pushToken: null,
    joinedAt: new Date().toISOString(),
  });
  ['Wash 1', 'Wash 2'].forEach((name, sortOrder) =>
    records.put('stations', { ...active(), name, sortOrder }),
  );
  records.put('services', {
    ...active(),
    name: 'Premium wash',
    durationMin: 90,
    price: '180.00',
    vatRate: '23.00',
  });
  return records;
}
