import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import type { MapApp } from '@/services/phone/externalApps';

export type Destination = Pick<Appointment, 'address' | 'lat' | 'lng'>;

export const MAP_APP_LABELS: Record<MapApp, PlainMessageCode> = {
  apple: 'agenda.appleMaps',
  google: 'agenda.googleMaps',
  waze: 'agenda.waze',
  system: 'agenda.otherMapApp',
};

/** About 10 cm. A fixed precision also avoids exponent notation near the prime meridian. */
const COORDINATE_DECIMAL_COUNT = 6;

function formatCoordinates({ lat, lng }: Destination): string | undefined {
  if (lat === null || lng === null) {
    return undefined;
  }
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)},${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** The address, or else the coordinates. Empty when `destination` has neither. */
export function formatDestination(destination: Destination): string {
  return destination.address || (formatCoordinates(destination) ?? '');
}

/** A link to directions in `app`. Coordinates take precedence over the address. */
export function buildMapUrl(app: MapApp, destination: Destination): string {
  const coordinates = formatCoordinates(destination);
  const target = coordinates ?? encodeURIComponent(destination.address);
  switch (app) {
    case 'apple':
      return `maps://?daddr=${target}`;
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${target}`;
    case 'waze':
      return `waze://?${coordinates ? 'll' : 'q'}=${target}&navigate=yes`;
    case 'system':
      return `geo:${coordinates ?? '0,0'}?q=${target}`;
  }
}

/** The app to open without asking: the preferred one while it is installed, or the only one. */
export function findDefaultMapApp(
  installedApps: readonly MapApp[],
  preferredApp: string | null,
): MapApp | undefined {
  return installedApps.length === 1
    ? installedApps[0]
    : installedApps.find((app) => app === preferredApp);
}
