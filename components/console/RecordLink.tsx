import { Link, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

/** The value of a FactRow that leads to another record. */
export function RecordLink({ href, children }: { href: Href; children: string }) {
  return (
    <Link asChild push href={href}>
      <Touchable role="link" style={styles.link}>
        <AppText weight="semibold" color="link" align="right" style={styles.label}>
          {children}
        </AppText>
      </Touchable>
    </Link>
  );
}

/** `name` as a link to the page of the record `id`, or as plain text without a record. */
export function renderNameLink(
  page: 'clients' | 'projects',
  id: string | null | undefined,
  name: string,
) {
  return id && name ? <RecordLink href={`/console/${page}/${id}`}>{name}</RecordLink> : name;
}

const styles = StyleSheet.create({
  link: { flexShrink: 1 },
  label: { textDecorationLine: 'underline' },
});
