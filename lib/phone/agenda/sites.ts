// A site is one client at one address. The phone knows only those of the user's own appointments.
import { isOtherSite } from '@crewdocket/domain/rules/coordinates';
import { matchesSearch, normalizeWords } from '@crewdocket/domain/rules/searchText';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { FoundClient, PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

const SUGGESTION_COUNT = 6;

export type SiteText = Pick<PhoneFields, 'clientName' | 'clientPhone' | 'address'>;
export type Site = SiteText & Pick<PhoneFields, 'clientId' | 'lat' | 'lng'>;

export function getSiteKey({ clientName, address }: Site): string {
  return `${normalizeWords(clientName)}\n${normalizeWords(address)}`;
}

/** Of the versions of one site, keeps the first that is linked to a client, or else the first. */
function removeDuplicates(sites: Site[]): Site[] {
  return uniqBy(orderBy(sites, [({ clientId }) => clientId === null], ['asc']), getSiteKey);
}

/** `appointments` must be in time order. The latest come first. */
export function listKnownSites(appointments: Appointment[]): Site[] {
  const sites = appointments
    .filter(({ client }) => client !== '')
    .map(({ clientId, client, clientPhone, address, lat, lng }) => ({
      clientId,
      clientName: client,
      clientPhone,
      address,
      lat,
      lng,
    }));
  return removeDuplicates(sites.reverse());
}

function toSite({ id, name, phone, address, lat, lng }: FoundClient): Site {
  return { clientId: id, clientName: name, clientPhone: phone, address, lat, lng };
}

/** `foundClients` are the server's matches for `query`. */
export function suggestSites(
  query: string,
  knownSites: Site[],
  foundClients: FoundClient[],
): Site[] {
  const matchingSites = knownSites
    .filter((site) => matchesSearch(query, site.clientName, site.address, site.clientPhone))
    .slice(0, SUGGESTION_COUNT);
  return removeDuplicates([...matchingSites, ...foundClients.map(toSite)]);
}

/** Fills in `site`, and keeps an address or number that the user typed. */
export function fillSiteText(current: SiteText, site: Site, previousSite?: Site): SiteText {
  const chooseText = (name: 'address' | 'clientPhone') =>
    current[name] === '' || current[name] === previousSite?.[name] ? site[name] : current[name];
  return {
    clientName: site.clientName,
    clientPhone: chooseText('clientPhone'),
    address: chooseText('address'),
  };
}

/** The link to a client lasts while its name does, and coordinates while their address does. */
export function resolveSite({ clientName, clientPhone, address }: SiteText, picked?: Site): Site {
  const site = { clientName, clientPhone, address, clientId: null, lat: null, lng: null };
  if (picked === undefined) {
    return site;
  }
  const isSameClient = normalizeWords(clientName) === normalizeWords(picked.clientName);
  const isSameSite = picked.address === '' ? isSameClient : !isOtherSite(picked.address, address);
  return {
    ...site,
    ...(isSameClient && { clientId: picked.clientId }),
    ...(isSameSite && { lat: picked.lat, lng: picked.lng }),
  };
}
