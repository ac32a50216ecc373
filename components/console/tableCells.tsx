import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';

interface TitleCellProps {
  title: string;
  subtitle?: string;
}

export function TitleCell({ title, subtitle = '' }: TitleCellProps) {
  return (
    <Column style={{ flexShrink: 1 }}>
      <AppText weight="semibold" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="label" color="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

export function PersonCell({ name, subtitle }: { name: string; subtitle?: string }) {
  return (
    <Row gap={10}>
      <Avatar name={name} />
      <TitleCell title={name} subtitle={subtitle} />
    </Row>
  );
}
