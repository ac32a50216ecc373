import { formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { ClientDetails } from '@crewdocket/domain/schemas/client';

import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';

function defineTextColumn(
  title: string,
  minTableWidth: number,
  getText: (client: ClientDetails) => string,
): TableColumn<ClientDetails> {
  return {
    title,
    minTableWidth,
    renderCell: (client) => <AppText numberOfLines={2}>{getText(client)}</AppText>,
  };
}

const COLUMNS: TableColumn<ClientDetails & { id: string }>[] = [
  {
    title: 'Client',
    flex: 1.5,
    renderCell: ({ name, address }) => <TitleCell title={name} subtitle={address} />,
  },
  defineTextColumn('Phone', 0, ({ phone }) => phone),
  defineTextColumn('E-mail', 600, ({ email }) => email),
  defineTextColumn('Coordinates', 950, formatCoordinates),
  defineTextColumn('Access notes', 780, ({ accessNotes }) => accessNotes),
];

export function ImportSample({ sample }: { sample: ClientDetails[] }) {
  if (sample.length === 0) {
    return null;
  }
  const items = sample.map((client, index) => ({ ...client, id: String(index) }));
  return (
    <>
      <SectionTitle>The first rows</SectionTitle>
      <RecordTable label="The first rows" columns={COLUMNS} items={items} />
    </>
  );
}
