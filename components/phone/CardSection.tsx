import { Fragment, type ReactElement } from 'react';

import { Card, SectionTitle } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';

/** A titled card with a divider between its rows. Draws nothing without rows. */
export function CardSection({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card flush>
        {children.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
