import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';

import { ConsolePage } from '@/components/console/ConsolePage';
import { QueryView } from '@/components/ui/QueryView';
import { useNamedTemplatesQuery } from '@/hooks/console/templates';
import { useTemplateVersion } from '@/hooks/console/useTemplateVersion';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { TemplateBar } from './TemplateBar';
import { TemplateEditor } from './TemplateEditor';

function CurrentVersionEditor({ template }: { template: NamedTemplate }) {
  return (
    <QueryView query={useTemplateVersion(template.currentVersionId)}>
      {(latest) => <TemplateEditor namedTemplateId={template.id} latest={latest} />}
    </QueryView>
  );
}

export function TemplateScreen() {
  const query = useNamedTemplatesQuery();
  const { params, pushParams } = useUrlParams<'template'>();

  /** A template that was just created is not listed until the refetch ends. */
  async function openTemplate(id: string): Promise<void> {
    if (!query.data?.items.some((template) => template.id === id)) {
      await query.refetch();
    }
    pushParams({ template: id });
  }

  function renderTemplate({ items }: { items: NamedTemplate[] }) {
    const template = items.find(({ id }) => id === params.template) ?? items[0];
    return (
      template && (
        <>
          <TemplateBar templates={items} template={template} onOpen={openTemplate} />
          <CurrentVersionEditor key={template.id} template={template} />
        </>
      )
    );
  }

  return (
    <ConsolePage title="Template editor" scrollable={false}>
      <QueryView query={query}>{renderTemplate}</QueryView>
    </ConsolePage>
  );
}
