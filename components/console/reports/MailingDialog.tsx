import { formatCount } from '@crewdocket/domain/format';
import { LIMITS } from '@crewdocket/domain/limits';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import { mailMessageSchema, type MailingItem } from '@crewdocket/domain/schemas/mail';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';

import { ExpandableList } from '@/components/console/ExpandableList';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useMailingPreview, useQueueMailing } from '@/hooks/console/mail';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { describeMailingItem } from '@/lib/console/mailText';
import { showToast } from '@/lib/toasts';

const TITLE = 'Mail each report to its client';
const INITIAL_ITEM_COUNT = 4;

function isIncluded({ skipReason }: MailingItem): boolean {
  return skipReason === null;
}

function renderItem(item: MailingItem) {
  return (
    <Column key={item.reportId} style={{ paddingVertical: 4 }}>
      <AppText weight="semibold">
        {compact([`Report ${item.number}`, item.client]).join(' · ')}
      </AppText>
      <AppText variant="label" color="muted">
        {describeMailingItem(item)}
      </AppText>
    </Column>
  );
}

function MailingItems({ items }: { items: MailingItem[] }) {
  const [included, skipped] = partition(items, isIncluded);
  const [ready, waiting] = partition(included, ({ obstacle }) => obstacle === null);
  const groups = Object.entries({ Ready: ready, 'Will wait': waiting, 'Left out': skipped });
  return groups
    .filter(([, group]) => group.length > 0)
    .map(([title, group]) => (
      <Column key={title} gap={4}>
        <SectionTitle>{`${title} (${group.length})`}</SectionTitle>
        <ExpandableList items={group} initialCount={INITIAL_ITEM_COUNT} renderItem={renderItem} />
      </Column>
    ));
}

function MailingForm({ items, onClose }: { items: MailingItem[]; onClose: () => void }) {
  const guardLeave = useLeaveGuard();
  const queueMailing = useQueueMailing();
  const { email } = useAccount().user;
  const ids = items.filter(isIncluded).map(({ reportId }) => reportId);
  const validatedForm = useValidatedForm({
    schema: mailMessageSchema,
    defaultValues: { message: '' },
    onSubmit: sendMailing,
  });
  const { clearDraft } = useFormDraft(validatedForm.form, 'mailing');

  async function sendMailing({ message }: { message: string }): Promise<void> {
    const query = { locale: getRuntimeLocale() };
    const result = await queueMailing.mutateAsync({ query, body: { ids, message } });
    const queuedCount = result.items.filter(isIncluded).length;
    clearDraft();
    showToast(queuedCount === 0 ? 'Already queued' : `${formatCount(queuedCount, 'mail')} queued`);
    onClose();
  }

  return (
    <FormDialog
      title={TITLE}
      submitLabel={`Send ${formatCount(ids.length, 'report')}`}
      form={validatedForm}
      onClose={() => guardLeave(onClose)}
    >
      <MailingItems items={items} />
      <FormTextField
        multiline
        control={validatedForm.control}
        name="message"
        label="Message to all (optional)"
        hint={`Replies go to ${email}`}
        maxLength={LIMITS.shortTextLength}
      />
    </FormDialog>
  );
}

export function MailingDialog({
  reportIds,
  onClose,
}: {
  reportIds: string[];
  onClose: () => void;
}) {
  // The selection follows the list, which must not replace the form while it is being filled in.
  const [initialIds] = useState(reportIds);
  const preview = useMailingPreview(initialIds);

  if (preview.data?.items.some(isIncluded)) {
    return <MailingForm items={preview.data.items} onClose={onClose} />;
  }
  return (
    <Dialog title={TITLE} onClose={onClose}>
      <QueryView query={preview}>{({ items }) => <MailingItems items={items} />}</QueryView>
    </Dialog>
  );
}
