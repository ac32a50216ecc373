import type { ReportTemplate } from '@crewdocket/domain/schemas/template';

import { RecordHistory } from '@/components/console/RecordHistory';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Divider } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useTemplateVersion } from '@/hooks/console/useTemplateVersion';

import { TemplatePreview } from './TemplatePreview';

interface VersionDialogProps {
  id: string;
  onStart: (template: ReportTemplate) => void;
  onClose: () => void;
}

export function VersionDialog({ id, onStart, onClose }: VersionDialogProps) {
  const query = useTemplateVersion(id);
  const template = query.data;

  return (
    <Dialog
      title={template ? `Version ${template.version}` : 'Version'}
      footer={
        template && <Button label="Start from this version" onPress={() => onStart(template)} />
      }
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ fields }) => (
          <>
            <RecordHistory recordType="template" recordId={id} />
            <Divider />
            <TemplatePreview fields={fields} />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
