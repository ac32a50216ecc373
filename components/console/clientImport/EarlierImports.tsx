import { clientsApi } from '@crewdocket/domain/api/clients';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { describeImportOutcome } from '@/lib/console/clientMessages';

import { UndoImportButton } from './UndoImportButton';

export function EarlierImports() {
  const { formatInstant } = useFormatter();
  const imports = useApiQuery(clientsApi.listImports, {}, { dependsOn: ['client'] }).data?.items;
  if (imports === undefined || imports.length === 0) {
    return null;
  }

  return (
    <Card title="Earlier imports">
      {imports.map((item) => (
        <Row key={item.id} gap={12}>
          <Column fill>
            <AppText weight="semibold" numberOfLines={1}>
              {item.fileName || 'Unnamed file'}
            </AppText>
            <AppText variant="label" color="muted">
              {formatInstant(item.importedAt, 'dateTime')} · {describeImportOutcome(item)}
            </AppText>
          </Column>
          {item.removedCount === null && <UndoImportButton {...item} />}
        </Row>
      ))}
    </Card>
  );
}
