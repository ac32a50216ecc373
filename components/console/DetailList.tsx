import type { ReactNode } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';

interface Detail {
  icon: IconName;
  label: string;
  /** The row is omitted when this is empty. */
  value: ReactNode;
}

export function DetailList({ details }: { details: Detail[] }) {
  const filledDetails = details.filter(({ value }) => Boolean(value));
  return (
    <Column gap={12}>
      {filledDetails.map(({ icon, label, value }) => (
        <FactRow key={label} icon={icon} label={label}>
          {value}
        </FactRow>
      ))}
    </Column>
  );
}
