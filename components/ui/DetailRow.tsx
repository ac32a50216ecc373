import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** A string is drawn as the value; anything else, such as chips, is drawn as given. */
  children: ReactNode;
}

export function DetailRow({ icon, label, children }: DetailRowProps) {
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
