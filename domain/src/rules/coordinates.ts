import { z } from 'zod';

import { normalizeWords } from './searchText';
import { latitudeSchema, longitudeSchema } from '../schemas/primitives';

const DEGREES = String.raw`([-+]?\d+(?:\.\d+)?)`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(?${DEGREES}[,;\s]+${DEGREES}\)?$`);
/** "51,1465" is one number with a decimal comma, not a pair. */
const SINGLE_DECIMAL = /^[-+]?\d+,\d+$/;

const FORMAT_MESSAGE = 'Enter latitude and longitude, such as 51.1465, 0.8750';
const RANGE_MESSAGE = 'Latitude runs from -90 to 90, and longitude from -180 to 180';

interface Coordinates {
  lat: number | null;
  lng: number | null;
}

/** Parses "lat, lng" as map apps copy it. Blank text gives two nulls. */
export const coordinatesTextSchema = z
  .string()
  .trim()
  .transform((text, context): Coordinates => {
    if (text === '') {
      return { lat: null, lng: null };
    }
    const match = COORDINATE_PAIR.exec(text);
    const lat = Number(match?.[1]);
    const lng = Number(match?.[2]);
    if (match === null || SINGLE_DECIMAL.test(text)) {
      context.addIssue(FORMAT_MESSAGE);
    } else if (!latitudeSchema.safeParse(lat).success || !longitudeSchema.safeParse(lng).success) {
      context.addIssue(RANGE_MESSAGE);
    }
    return { lat, lng };
  });

// Unlike String(), this never produces an exponent.
const degreesFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 20 });

export function formatCoordinates({ lat, lng }: Coordinates): string {
  if (lat === null || lng === null) {
    return '';
  }
  return `${degreesFormat.format(lat)}, ${degreesFormat.format(lng)}`;
}

/** Filling in a missing address, or correcting its case or punctuation, names the same site. */
export function isOtherSite(oldAddress: string, newAddress: string): boolean {
  return oldAddress !== '' && normalizeWords(oldAddress) !== normalizeWords(newAddress);
}

type SiteEdits = Partial<Coordinates & { address: string }>;

/** Navigation prefers coordinates, so a new address drops them unless `edits` states them. */
export function dropOldCoordinates<Edits extends SiteEdits>(
  current: { address: string },
  edits: Edits,
): Edits {
  const { address = current.address, lat, lng } = edits;
  const areStated = lat !== undefined || lng !== undefined;
  return !areStated && isOtherSite(current.address, address)
    ? { ...edits, lat: null, lng: null }
    : edits;
}

/** States the coordinates of `site` beside an edited address, which would otherwise drop them. */
export function attachCoordinates<Site extends SiteEdits>(
  edits: Partial<Site>,
  { lat, lng }: Site,
): Partial<Site> {
  return edits.address === undefined ? edits : { ...edits, lat, lng };
}
