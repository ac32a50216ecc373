import { sql } from 'drizzle-orm';

import type { BatchRow } from './clientBatch';
import type { addDerivedColumns } from '../clients/derivedColumns';
import type { WriteContext } from '../context';
import { clients } from '../db/schema/clients';

export type CompletedClient = ReturnType<typeof addDerivedColumns> & {
  id: string;
  revision: number;
};

/** Returns the ids of the new records. */
export async function insertClients(
  { tx, companyId }: WriteContext,
  newRows: BatchRow[],
  importId: string,
): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${clients} (company_id, import_id, import_key, name, phone, email, address, lat, lng,
      access_notes, sort_name, search_text, match_key)
    select ${companyId}, ${importId}, "matchKey", new_client.*
    from json_to_recordset(${JSON.stringify(newRows)}) as new_client(
      name text, phone text, email text, address text, lat float8, lng float8,
      "accessNotes" text, "sortName" text, "searchText" text, "matchKey" text
    )
    returning id`);
  return rows.map(({ id }) => id);
}

/** Skips a client that was edited since it was read. Returns the ids of the others. */
export async function updateContactDetails(
  { tx }: WriteContext,
  completedClients: CompletedClient[],
): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    update ${clients}
    set phone = edit.phone, email = edit.email, address = edit.address, lat = edit.lat,
      lng = edit.lng, search_text = "searchText", match_key = "matchKey",
      revision = edit.revision + 1
    from json_to_recordset(${JSON.stringify(completedClients)}) as edit(
      id uuid, revision integer, phone text, email text, address text, lat float8, lng float8,
      "searchText" text, "matchKey" text
    )
    where ${clients.id} = edit.id and ${clients.revision} = edit.revision
      and ${clients.deletedAt} is null
    returning edit.id`);
  return rows.map(({ id }) => id);
}
