// The tables are read from PostgreSQL's catalog, so a new table counts without being listed here.
import { sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

/** A row's header and its entries in a few indexes. */
const ROW_OVERHEAD_BYTES = 150;

// `pg_column_size` takes a large value's size from its pointer, and so reads no photo.
const COMPANY_TABLES = sql`
  select relname as name,
    string_agg(format('coalesce(pg_column_size(%I), 0)', attname), ' + ') as "rowSize"
  from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
  where relnamespace = 'public'::regnamespace and relkind = 'r'
  group by relname having bool_or(attname = 'company_id')`;

function selectTableSizes({ name, rowSize }: { name: string; rowSize: string }): SQL {
  return sql`
    select company_id, sum(${sql.raw(rowSize)} + ${ROW_OVERHEAD_BYTES}) as byte_count
    from ${sql.identifier(name)} group by company_id`;
}

/** The stored bytes by company id, for every company that `connection` may read. */
export async function measureStorage(connection: NodePgDatabase): Promise<Map<string, number>> {
  const tables = await connection.execute<{ name: string; rowSize: string }>(COMPANY_TABLES);
  const { rows } = await connection.execute<{ companyId: string; usedBytes: number }>(sql`
    select company_id as "companyId", sum(byte_count)::float8 as "usedBytes"
    from (${sql.join(tables.rows.map(selectTableSizes), sql` union all `)}) as sizes
    group by company_id`);
  return new Map(rows.map(({ companyId, usedBytes }) => [companyId, usedBytes]));
}
