import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

/** A row of a card that leads to another page. */
export function LinkRow({ href, children }: { href: Href; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Link asChild push href={href}>
      <Touchable role="link" style={styles.row} hoverStyle={styles.hovered}>
        {children}
      </Touchable>
    </Link>
  );
}

const useStyles = createStyles(({ colors, density }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: density === 'compact' ? 30 : MIN_TOUCH_SIZE,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  hovered: { backgroundColor: colors.page },
}));
