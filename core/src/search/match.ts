import { normalisePlate } from '../vehicles/plates';
import type { Vehicle } from '../vehicles/model';
import { candidatesFor } from './candidates';
import type { Directory, Entry, FoldedVehicle } from './directory';
import type { Query } from './query';

/** Every way to match, best first: exact, then prefixes, then fragments. */
const RANKING = [
  'plate as typed',
  'plate exact',
  'phone exact',
  'name exact',
  'email exact',
  'vin exact',
  'formerPlate exact',
  'name words',
  'name prefix',
  'plate prefix',
  'phone prefix',
  'email prefix',
  'vin prefix',
  'formerPlate prefix',
  'plate fragment',
  'name fragment',
  'phone fragment',
  'nameAndPlate fragment',
  'formerPlate fragment',
  'vin fragment',
  'email fragment',
] as const;
type Way = (typeof RANKING)[number];
type FieldOf<Text> = Text extends `${infer Field} ${string}` ? Field : never;
export type MatchedField = FieldOf<Way>;

const RANK = Object.fromEntries(RANKING.map((way, rank) => [way, rank])) as Record<Way, number>;
const FIELDS = RANKING.map((way) => way.split(' ')[0] as MatchedField);
const NONE = RANKING.length;
const LONGEST_COUNTRY_CODE = 3;
const SHORTEST_VIN_OR_EMAIL_PART = 3;

export type Match = {
  entry: Entry;
  /** Absent for a customer who is listed without a search, or as similar. */
  field?: MatchedField;
  /** The vehicles by which the customer was found, best first. */
  vehicles: readonly Vehicle[];
};

const NO_VEHICLES: readonly Vehicle[] = [];
export const listed = (entry: Entry): Match => ({ entry, vehicles: NO_VEHICLES });

function rankPart(field: 'plate' | 'formerPlate' | 'vin' | 'email', whole: string, part: string): number {
  const at = whole.indexOf(part);
  if (at < 0) return NONE;
  if (at > 0) return RANK[`${field} fragment`];
  return whole.length === part.length ? RANK[`${field} exact`] : RANK[`${field} prefix`];
}

function rankName({ name, nameWords }: Entry, { words }: Query): number {
  let whole = true;
  let leading = true;
  for (const word of words) {
    if (!name.includes(word)) return NONE;
    leading &&= name.includes(` ${word}`);
    whole &&= leading && nameWords.includes(word);
  }
  if (whole) return words.length === nameWords.length ? RANK['name exact'] : RANK['name words'];
  return leading ? RANK['name prefix'] : RANK['name fragment'];
}

function rankPhone(phone: string, { digits, dialled }: Query): number {
  if (digits === '') return NONE;
  const at = dialled === '' ? -1 : phone.indexOf(dialled);
  if (at >= 0 && at <= LONGEST_COUNTRY_CODE)
    return at + dialled.length === phone.length ? RANK['phone exact'] : RANK['phone prefix'];
  return phone.includes(digits) ? RANK['phone fragment'] : NONE;
}

function rankCar(car: FoldedVehicle, { name }: Entry, { text, code, words, wordCodes }: Query): number {
  if (car.plate === code)
    return normalisePlate(text) === car.vehicle.plate.replace(/-/g, '')
      ? RANK['plate as typed']
      : RANK['plate exact'];
  let rank = rankPart('plate', car.plate, code);
  for (const plate of car.formerPlates) rank = Math.min(rank, rankPart('formerPlate', plate, code));
  if (code.length >= SHORTEST_VIN_OR_EMAIL_PART) rank = Math.min(rank, rankPart('vin', car.vin, code));
  if (rank !== NONE || words.length < 2) return rank;

  const rest = wordCodes.filter((_code, at) => !name.includes(` ${words[at]}`));
  const both = rest.length > 0 && rest.length < words.length && car.plate.includes(rest.join(''));
  return both ? RANK['nameAndPlate fragment'] : NONE;
}

function rankPerson(entry: Entry, query: Query): number {
  const email =
    query.text.length >= SHORTEST_VIN_OR_EMAIL_PART ? rankPart('email', entry.email, query.text) : NONE;
  return Math.min(rankName(entry, query), rankPhone(entry.phone, query), email);
}

/** The customers that match, best first and A–Z among equals. */
export function findMatches(directory: Directory, query: Query): Match[] {
  if (query.text === '') return [];
  const byRank = RANKING.map((): Match[] => []);

  for (const entry of candidatesFor(directory, query)) {
    let best = rankPerson(entry, query);
    let vehicles: Vehicle[] | undefined;
    const personal = best;
    for (const car of entry.cars) {
      const rank = rankCar(car, entry, query);
      if (rank >= personal) continue;
      vehicles ??= [];
      if (rank < best) vehicles.unshift(car.vehicle);
      else vehicles.push(car.vehicle);
      best = Math.min(best, rank);
    }
    byRank[best]?.push({ entry, field: FIELDS[best], vehicles: vehicles ?? NO_VEHICLES });
  }
  return ([] as Match[]).concat(...byRank);
}
