import { AppText } from '@/components/ui/AppText';
import { Card, SectionTitle } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';

interface Fact {
  icon: IconName;
  label: string;
  value: string | undefined;
}

/** Facts without a value are left out. */
export function FactCard({ facts }: { facts: Fact[] }) {
  return (
    <Card>
      {facts
        .filter(({ value }) => Boolean(value))
        .map(({ icon, label, value }) => (
          <DetailRow key={label} icon={icon} label={label}>
            {value}
          </DetailRow>
        ))}
    </Card>
  );
}

/** Draws nothing when `text` is empty. */
export function TextSection({ title, text }: { title: string; text: string }) {
  if (text === '') {
    return null;
  }
  return (
    <Column gap={6}>
      <SectionTitle>{title}</SectionTitle>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}
