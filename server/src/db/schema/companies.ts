import type { Language } from '@crewdocket/domain/i18n/languages';
import { MONDAY, type Weekday } from '@crewdocket/domain/schemas/primitives';
import {
  bigint,
  boolean,
  foreignKey,
  pgTable,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { bytea, defineCompanyPolicy, defineOptionalText, instant } from './columns';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    sector: text().notNull(),
    timeZone: text().notNull(),
    address: defineOptionalText(),
    country: defineOptionalText(),
    phone: defineOptionalText(),
    email: defineOptionalText(),
    weekStartsOn: smallint().$type<Weekday>().notNull().default(MONDAY),
    documentLanguage: text().$type<Language>().notNull().default('en'),
    sharesEarlierReports: boolean().notNull().default(false),
    joinCode: text().notNull().unique('companies_join_code_key'),
    /** The SHA-256 of the row in `company_logos`, or null when there is none. */
    logoHash: text(),
    /** Null when the company has no quota. */
    storageQuotaBytes: bigint({ mode: 'number' }),
    /** Set while the server's operator refuses all of the company's requests. */
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [defineCompanyPolicy(table.id)],
);

/** Apart from `companies`, so that reading a company does not read the image. */
export const companyLogos = pgTable(
  'company_logos',
  { companyId: defineCompanyIdColumn().primaryKey(), jpeg: bytea().notNull() },
  (table) => [defineCompanyPolicy(table.companyId)],
);

/** For a table with no other parent. Tables with a parent are deleted through that parent. */
export function defineCompanyIdColumn() {
  return uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });
}

/**
 * A foreign key on `(company_id, id)`. Foreign key checks bypass row-level security, so a key on
 * `id` alone would accept another company's row.
 */
export function defineReference(
  name: string,
  columns: [companyId: AnyPgColumn, parentId: AnyPgColumn],
  parent: { companyId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({ name, columns, foreignColumns: [parent.companyId, parent.id] }).onDelete(
    'cascade',
  );
}
