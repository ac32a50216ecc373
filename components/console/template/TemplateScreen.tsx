import { ConsolePage } from '@/components/console/ConsolePage';
import { QueryView } from '@/components/ui/QueryView';
import { useLatestTemplate } from '@/hooks/console/templates';

import { TemplateEditor } from './TemplateEditor';

export function TemplateScreen() {
  const latestTemplate = useLatestTemplate();
  return (
    <ConsolePage title="Template editor" scrollable={false}>
      <QueryView query={latestTemplate}>{(latest) => <TemplateEditor latest={latest} />}</QueryView>
    </ConsolePage>
  );
}
