import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { ImportField } from '@crewdocket/domain/schemas/clientImport';

/** Column names in English, French, German, Italian and Spanish. */
const HEADERS_BY_FIELD: [ImportField, string][] = [
  ['name', 'name, full name, display name, client, customer, company, business, organisation'],
  ['name', 'organization, nom, société, kunde, firma, cliente, ragione sociale, empresa'],
  ['firstName', 'first name, given name, forename, prénom, vorname, nome, nombre'],
  ['lastName', 'last name, family name, surname, nachname, cognome, apellido, apellidos'],
  ['phone', 'phone, telephone, tel, mobile, cell, portable, telefon, handy, telefono, cellulare'],
  ['phone', 'mobile phone, cell phone, contact number'],
  ['email', 'email, email address, mail, courriel, email adresse, adresse email, correo'],
  ['address', 'address, address line, street, street address, city, town, postcode, postal code'],
  ['address', 'zip, zip code, adresse, rue, ville, code postal, anschrift, straße, ort, plz'],
  ['address', 'indirizzo, città, cap, dirección, ciudad, código postal'],
  ['coordinates', 'coordinates, gps, lat lng, lat long, coordonnées gps, koordinaten, coordinate'],
  ['lat', 'lat, latitude, breitengrad, latitudine, latitud'],
  ['lng', 'lng, lon, long, longitude, längengrad, longitudine, longitud'],
  ['accessNotes', 'access notes, access, notes, note, remarques, notizen, notas'],
];

/** Words that qualify a column name without changing its field, as in "Customer phone number". */
const QUALIFIERS = /^(client|customer|company|business|site|home|work)|(number|no)$/g;

function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/\P{Letter}/gu, '');
}

const FIELDS_BY_HEADER = new Map(
  HEADERS_BY_FIELD.flatMap(([field, headers]) =>
    headers.split(',').map((header) => [normalizeHeader(header), field] as const),
  ),
);

function matchHeader(header: string): ImportField {
  const key = normalizeHeader(header);
  return (
    FIELDS_BY_HEADER.get(key) ?? FIELDS_BY_HEADER.get(key.replace(QUALIFIERS, '')) ?? 'ignored'
  );
}

/** Beside a first name and without a last name, "Name" or "Nom" holds the last name. */
export function matchHeaders(headers: string[]): ImportField[] {
  const fields = headers.map(matchHeader);
  const isLastNameMissing = fields.includes('firstName') && !fields.includes('lastName');
  return headers.map((header) =>
    isLastNameMissing && /^(name|nom)$/.test(normalizeHeader(header))
      ? 'lastName'
      : matchHeader(header),
  );
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => matchHeader(cell) !== 'ignored').length;
}
