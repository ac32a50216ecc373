import { formatCount } from '@crewdocket/domain/format';
import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';

interface ImportSummaryProps {
  title: string;
  result: ImportResult;
  /** The next action. */
  children: ReactNode;
}

export function ImportSummary({ title, result, children }: ImportSummaryProps) {
  const { duplicateCount, completedCount, refusedRows, remarks } = result;
  return (
    <Card>
      <Row wrap gap={12} justify="space-between">
        <Row wrap role="status" gap={12}>
          <AppText variant="heading">{title}</AppText>
          {duplicateCount > 0 && (
            <Chip tone="neutral" label={`${formatCount(duplicateCount, 'duplicate')} skipped`} />
          )}
          {completedCount > 0 && (
            <Chip tone="success" label={`${formatCount(completedCount, 'client')} filled in`} />
          )}
          {remarks.length > 0 && (
            <Chip tone="warning" label={formatCount(remarks.length, 'remark')} />
          )}
          {refusedRows.length > 0 && (
            <Chip tone="danger" label={`${formatCount(refusedRows.length, 'row')} refused`} />
          )}
        </Row>
        {children}
      </Row>
    </Card>
  );
}
