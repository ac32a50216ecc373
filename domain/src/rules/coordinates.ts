import { z } from 'zod';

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
