import { formatFileSize } from '@crewdocket/domain/rules/storageQuota';
import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { ActivityIndicator } from 'react-native';

import { CardRow } from '@/components/phone/CardRow';
import { CardSection } from '@/components/phone/CardSection';
import { FullScreenModal } from '@/components/shared/report/FullScreenModal';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { BRAND } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useAttachments, useAttachmentState, useOpenAttachment } from '@/hooks/phone/attachments';

function AttachmentRow({ attachment }: { attachment: SyncedAttachment }) {
  const { formatMessage } = useFormatter();
  const { name, byteCount, contentType } = attachment;
  const { storedBytes, isDownloading } = useAttachmentState(attachment);
  const { InlineView } = usePhoneServices().fileViewer;
  const { mutate: openAttachment, reset: closeViewer, data: uri, isPending } = useOpenAttachment();
  const isStored = storedBytes >= byteCount;

  function describeState(): string {
    if (isStored) {
      return formatMessage('work.onThisPhone');
    }
    return isDownloading
      ? formatMessage('work.fileDownloading', {
          percent: Math.floor((100 * storedBytes) / byteCount),
        })
      : formatMessage('work.fileNotDownloaded');
  }

  return (
    <>
      <CardRow
        aria-busy={isPending}
        onPress={isPending ? undefined : () => openAttachment(attachment)}
      >
        <Icon
          name={contentType === 'application/pdf' ? 'paperclip' : 'image'}
          size={18}
          color="link"
        />
        <Column fill>
          <AppText weight="semibold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="label" color="muted">
            {describeState()} · {formatFileSize(byteCount)}
          </AppText>
        </Column>
        {isDownloading && !isStored ? (
          <ActivityIndicator aria-hidden color={BRAND.blue} />
        ) : (
          <Icon name={isStored ? 'chevron-right' : 'download'} />
        )}
      </CardRow>
      {InlineView && uri !== undefined && (
        <FullScreenModal
          title={name}
          actions={
            <TopBarButton icon="x" label={formatMessage('common.close')} onPress={closeViewer} />
          }
          onRequestClose={closeViewer}
        >
          <InlineView uri={uri} />
        </FullScreenModal>
      )}
    </>
  );
}

export function AppointmentAttachments({ appointmentId }: { appointmentId: string }) {
  const { formatMessage } = useFormatter();
  const attachments = useAttachments(appointmentId);
  return (
    <CardSection title={formatMessage('work.files')}>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </CardSection>
  );
}
