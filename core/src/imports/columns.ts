import { z } from 'zod';

/** Each field's label, then other headers that mean it, in lower case without accents, spaces or punctuation. */
const HEADERS = {
  reference: ['Customer ID'],
  name: [
    'Name',
    'fullname',
    'customer',
    'customername',
    'client',
    'displayname',
    'imieinazwisko',
    'klient',
    'nazwa',
    'kunde',
  ],
  firstName: ['First name', 'givenname', 'imie', 'vorname'],
  lastName: ['Last name', 'familyname', 'surname', 'nazwisko', 'nachname'],
  phone: [
    'Phone',
    'phonenumber',
    'mobile',
    'mobilephone',
    'homephone',
    'businessphone',
    'primaryphone',
    'phone1value',
    'phone2value',
    'tel',
    'telephone',
    'telefon',
    'nrtelefonu',
  ],
  email: ['Email', 'emailaddress', 'email1value', 'email2value', 'email2address', 'mail'],
  preferredChannel: ['Preferred channel'],
  marketingConsent: ['Marketing consent', 'consent', 'zgodamarketingowa'],
  notes: ['Notes', 'note', 'comments', 'uwagi', 'notatki', 'notizen'],
  plate: [
    'Plate',
    'licenseplate',
    'licenceplate',
    'numberplate',
    'registration',
    'reg',
    'nrrejestracyjny',
    'numerrejestracyjny',
    'rejestracja',
    'kennzeichen',
  ],
  make: ['Make', 'brand', 'marka', 'marke'],
  model: ['Model', 'modell'],
  year: ['Year', 'rok', 'rokprodukcji', 'baujahr'],
  colour: ['Colour', 'color', 'kolor', 'farbe'],
  vin: ['VIN'],
  vehicleNotes: ['Vehicle notes'],
  archived: ['Archived'],
} as const;

export type ImportField = keyof typeof HEADERS;
export const importField = z.enum(Object.keys(HEADERS) as ImportField[]);

export const labelOf = (field: ImportField): string => HEADERS[field][0];

const bare = (header: string): string =>
  header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

const FIELD_BY_HEADER = new Map(
  importField.options.flatMap((field) => HEADERS[field].map((header) => [bare(header), field] as const)),
);

export const recognise = (header: string): ImportField | null => FIELD_BY_HEADER.get(bare(header)) ?? null;
