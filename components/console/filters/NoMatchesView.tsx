import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/States';
import { useUrlParams } from '@/hooks/console/useUrlParams';

interface NoMatchesViewProps {
  /** What the list holds, in the plural. */
  subject: string;
  /** The URL parameters that narrow the list. */
  paramNames?: readonly string[];
}

export function NoMatchesView({ subject, paramNames = ['search'] }: NoMatchesViewProps) {
  const { pushParams } = useUrlParams();
  const clearParams = () => pushParams(Object.fromEntries(paramNames.map((name) => [name, ''])));
  return (
    <EmptyView
      icon="search"
      title={`No ${subject} match`}
      message="Check the spelling, or widen the search."
      action={<Button label={`Show all ${subject}`} variant="secondary" onPress={clearParams} />}
    />
  );
}
