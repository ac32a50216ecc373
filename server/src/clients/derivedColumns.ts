import { createHash } from 'node:crypto';

import {
  extractDigits,
  normalizeSearchText,
  normalizeWords,
} from '@crewdocket/domain/rules/searchText';
import type { ClientDetails } from '@crewdocket/domain/schemas/client';

/** Equal for clients with the same name and address or, without an address, phone or e-mail. */
function computeMatchKey({ name, address, phone, email }: ClientDetails): string {
  const contact = normalizeWords(address) || extractDigits(phone) || email.toLowerCase();
  const identity = `${normalizeWords(name)}\n${contact}`;
  return createHash('sha256').update(identity).digest('base64url');
}

export function addDerivedColumns(details: ClientDetails) {
  const { name, phone, email, address, lat, lng, accessNotes } = details;
  // Adding properties after `...details` costs a large import tens of megabytes in Node 20.
  return {
    name,
    phone,
    email,
    address,
    lat,
    lng,
    accessNotes,
    sortName: normalizeSearchText(name),
    searchText: normalizeSearchText(name, address, email, phone, extractDigits(phone)),
    matchKey: computeMatchKey(details),
  };
}
