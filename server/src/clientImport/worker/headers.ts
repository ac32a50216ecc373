import { TAGS_BY_WORD, type WordTag } from './headerVocabulary';
import { splitHeader } from './headerWords';
import { MAX_COLUMN_COUNT } from './tableRows';

/** Most specific first: "E-mail address" is no address, and "Address: city" is a city. */
const ROLES = [
  'email',
  'phone',
  'lat',
  'lng',
  'coordinates',
  'accessNotes',
  'street',
  'houseNumber',
  'postcode',
  'leadingPostcode',
  'city',
  'country',
  'state',
  'unit',
  'address',
  'lastName',
  'firstName',
] as const;
export type Role = (typeof ROLES)[number] | 'name';

/** The kinds of address, from the likeliest place of work down. "" is an unqualified one. */
const GROUP_ORDER = [
  'site',
  'shipping',
  '',
  'company',
  'work',
  'home',
  'mailing',
  'billing',
  'other',
];

/** A higher rank is used only for rows that have no name of a lower one. */
export const NAME_RANKS = { client: 0, contactName: 1, contact: 2 };

export interface HeaderMeaning {
  role: Role | undefined;
  words: string[];
  /** False when another word may change the meaning, as in "Assistant's name". */
  isCertain: boolean;
  /** True when the header rules out every role, whatever the column holds. */
  isExcluded: boolean;
  /** Equal for the columns of one address. Empty for an unqualified one. */
  group: string;
  groupRank: number;
  nameRank: number;
}

function findRole(words: string[], tags: Set<WordTag | undefined>): Role | undefined {
  const role = ROLES.find((candidate) => tags.has(candidate));
  const isName = tags.has('name') || words.at(-1) === 'company';
  if (tags.has('exclusion') || (isName && (role === 'email' || role === 'address'))) {
    return undefined;
  }
  if (tags.has('lat') && tags.has('lng')) {
    return 'coordinates';
  }
  // "Nome azienda" and "Nom et prénom" are whole names.
  if (tags.has('firstName') && (tags.has('company') || tags.has('name') || tags.has('lastName'))) {
    return 'name';
  }
  const namesClient = isName || tags.has('client') || tags.has('company') || tags.has('contact');
  return role ?? (namesClient && !tags.has('number') ? 'name' : undefined);
}

function getNameRank(tags: Set<WordTag | undefined>): number {
  if (!tags.has('contact')) {
    return NAME_RANKS.client;
  }
  return tags.has('name') ? NAME_RANKS.contactName : NAME_RANKS.contact;
}

export function interpretHeader(header: string): HeaderMeaning {
  const words = splitHeader(header);
  const tags = new Set(words.map((word) => TAGS_BY_WORD.get(word)));
  const unknownWords = words.filter((word) => !TAGS_BY_WORD.has(word) && !/\d/.test(word));
  const role = findRole(words, tags);

  const kinds = GROUP_ORDER.filter((tag) => tags.has(tag as WordTag));
  const kind = kinds.find((tag) => tag !== 'company') ?? kinds[0] ?? '';
  // "Address 2 - Street" belongs to a second address, but "Address 2" is a second line.
  const addressNumber = /\baddress (\d+) /.exec(words.join(' '))?.[1] ?? '';
  // "Billing name" and "Site name" need not be the client's.
  const isQualifiedName =
    !['', 'company'].includes(kind) && ['name', 'firstName', 'lastName'].includes(role ?? '');

  return {
    role,
    words,
    isCertain: unknownWords.length === 0 && !isQualifiedName,
    isExcluded: tags.has('exclusion') || (tags.has('number') && words.length > 1),
    group: [kind, addressNumber, ...unknownWords].join(' ').trim(),
    groupRank: GROUP_ORDER.indexOf(kind),
    nameRank: getNameRank(tags),
  };
}

export function countKnownHeaders(cells: string[]): number {
  const meanings = cells.slice(0, MAX_COLUMN_COUNT).map(interpretHeader);
  return meanings.filter(({ role, isCertain }) => role !== undefined && isCertain).length;
}
