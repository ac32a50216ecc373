import { findPhoneNumbers } from '@crewdocket/domain/rules/phoneNumbers';
import { normalizeWords } from '@crewdocket/domain/rules/searchText';
import type { ClientDetails } from '@crewdocket/domain/schemas/client';

export type ContactDetails = ReturnType<typeof normalizeContactDetails>;

/** What tells clients of the same name apart. Parsing phone numbers is slow, so call it sparingly. */
export function normalizeContactDetails(
  { address, phone, email }: Pick<ClientDetails, 'address' | 'phone' | 'email'>,
  country: string,
) {
  const phoneKeys = findPhoneNumbers(phone, country).map(({ dialString }) => dialString);
  return {
    address: normalizeWords(address),
    phones: phoneKeys.length === 0 && phone !== '' ? [phone] : phoneKeys,
    email: email.toLowerCase(),
    isBlank: address === '' && phone === '' && email === '',
  };
}

/** The phone numbers decide, or else the e-mail addresses. Undefined when neither can. */
export function isSameContact(first: ContactDetails, second: ContactDetails): boolean | undefined {
  if (first.phones.length > 0 && second.phones.length > 0) {
    return first.phones.some((phone) => second.phones.includes(phone));
  }
  return first.email && second.email ? first.email === second.email : undefined;
}

/** For two clients of the same name. Their addresses decide, if both have one. */
export function isSameClient(first: ContactDetails, second: ContactDetails): boolean {
  if (first.address !== '' && second.address !== '') {
    return first.address === second.address;
  }
  return first.isBlank || second.isBlank || isSameContact(first, second) === true;
}
