import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';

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
