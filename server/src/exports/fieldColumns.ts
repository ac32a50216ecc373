import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { desc } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Transaction } from '../db/database';
import { templates } from '../db/schema/templates';

interface FieldColumn extends Pick<TemplateField, 'key' | 'kind'> {
  title: string;
}

function findUnusedTitle(label: string, usedTitles: Set<string>): string {
  let title = label;
  for (let suffix = 2; usedTitles.has(title); suffix += 1) {
    title = `${label} (${suffix})`;
  }
  return title;
}

/**
 * One column for every field of every template version: current fields first, then removed ones.
 * A column's title is its field's latest label, made distinct from the others and `reservedTitles`.
 */
export async function listFieldColumns(
  tx: Transaction,
  reservedTitles: string[],
): Promise<FieldColumn[]> {
  const versions = await tx
    .select({ fields: templates.fields })
    .from(templates)
    .orderBy(desc(templates.version));
  const allFields = versions.flatMap(({ fields }) => fields);

  const usedTitles = new Set(reservedTitles);
  return uniqBy(allFields, ({ key }) => key).map(({ key, kind, label }) => {
    const title = findUnusedTitle(label, usedTitles);
    usedTitles.add(title);
    return { key, kind, title };
  });
}
