import { formatCoordinates, isOtherSite } from '@crewdocket/domain/rules/coordinates';
import type { ClientDetails } from '@crewdocket/domain/schemas/client';

export const SITE_FIELD_NAMES = ['address', 'clientPhone', 'coordinates'] as const;
export type SiteFieldName = (typeof SITE_FIELD_NAMES)[number];
type SiteValues = Record<SiteFieldName, string>;

/** The values that choosing `client` fills in. */
export function getSiteValues(client: ClientDetails): SiteValues {
  return {
    address: client.address,
    clientPhone: client.phone,
    coordinates: formatCoordinates(client),
  };
}

interface ClientChange {
  client: ClientDetails;
  /** What the previous client filled in. */
  previousValues: SiteValues;
  /** The fields whose own text stays even where `client` has a value. */
  protectedNames: readonly SiteFieldName[];
}

/** The previous client's values always go. Other text stays where `client` has no value. */
export function fillSiteValues(
  currentValues: SiteValues,
  { client, previousValues, protectedNames }: ClientChange,
): SiteValues {
  const newValues = getSiteValues(client);

  function chooseValue(name: SiteFieldName): string {
    const isOwnText = currentValues[name] !== '' && currentValues[name] !== previousValues[name];
    const isKept = isOwnText && (newValues[name] === '' || protectedNames.includes(name));
    return isKept ? currentValues[name] : newValues[name];
  }

  /** Coordinates stay with their address, so that Navigate cannot lead to the other site. */
  function chooseCoordinates(address: string): string {
    if (isOtherSite(currentValues.address, address)) {
      return newValues.coordinates;
    }
    return isOtherSite(newValues.address, address)
      ? currentValues.coordinates
      : chooseValue('coordinates');
  }

  const address = chooseValue('address');
  return {
    address,
    clientPhone: chooseValue('clientPhone'),
    coordinates: chooseCoordinates(address),
  };
}
