import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface FactRowProps {
  icon: IconName;
  label: string;
  /** A string is drawn as the value; anything else, such as chips, is drawn as given. */
  children: ReactNode;
}

export function FactRow({ icon, label, children }: FactRowProps) {
  return (
    <Row gap={16}>
      <Row>
        <Icon name={icon} size={15} />
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      </Row>
      <Row fill wrap gap={4} justify="flex-end">
        {typeof children === 'string' ? (
          <AppText selectable weight="semibold" align="right">
            {children}
          </AppText>
        ) : (
          children
        )}
      </Row>
    </Row>
  );
}
