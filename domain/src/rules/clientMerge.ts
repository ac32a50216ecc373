import { isOtherSite } from './coordinates';
import { containsPhoneNumber } from './searchText';
import type { Client, ClientDetails } from '../schemas/client';

/** Fills the empty fields of `client` from `source`, but never with another site's coordinates. */
export function fillMissingDetails(client: ClientDetails, source: ClientDetails): ClientDetails {
  const address = client.address || source.address;
  const { lat, lng } =
    client.lat !== null || isOtherSite(source.address, address) ? client : source;
  return {
    name: client.name,
    phone: client.phone || source.phone,
    email: client.email || source.email,
    address,
    lat,
    lng,
    accessNotes: client.accessNotes || source.accessNotes,
  };
}

/** The duplicate's setting counts only for its own address, so no other starts to get reports. */
export function mergeAutomaticMail(client: Client, duplicate: Client): boolean {
  const keepsAddress = ['', duplicate.email.toLowerCase()].includes(client.email.toLowerCase());
  return client.getsAutomaticMail || (duplicate.getsAutomaticMail && keepsAddress);
}

/** Appends `addedText` to the text of a phone field, unless that has its number already. */
export function appendPhone(text: string, addedText: string): string {
  const isKnown = text.includes(addedText) || containsPhoneNumber(text, addedText);
  return isKnown ? text : [text, addedText].filter(Boolean).join(', ');
}

/** Keeps the phone numbers and access notes of both. Of anything else, `client`'s value wins. */
export function mergeClientDetails(client: ClientDetails, duplicate: ClientDetails): ClientDetails {
  const details = fillMissingDetails(client, duplicate);
  const { phone, accessNotes } = details;
  const hasNotes = accessNotes.includes(duplicate.accessNotes);
  return {
    ...details,
    phone: appendPhone(phone, duplicate.phone),
    accessNotes: hasNotes ? accessNotes : `${accessNotes}\n${duplicate.accessNotes}`,
  };
}
