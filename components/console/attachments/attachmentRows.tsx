import { formatFileSize } from '@crewdocket/domain/rules/storageQuota';
import type {
  Attachment,
  AttachmentOwner,
  AttachmentOwnerType,
} from '@crewdocket/domain/schemas/attachment';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { BRAND } from '@/constants/theme';
import {
  useDeleteAttachment,
  useDownloadAttachment,
  useStartUpload,
} from '@/hooks/console/attachments';
import { removeUpload, type Upload } from '@/lib/console/attachmentUploads';
import { describeError } from '@/lib/errorMessages';
import { isTransientError } from '@/lib/queryClient';
import { showErrorToast, showToast } from '@/lib/toasts';

const ICON_SIZE = 18;

/** Where an inherited attachment comes from. */
const OWNER_NAMES: Record<AttachmentOwnerType, string> = {
  appointment: 'an earlier visit',
  series: 'the series',
  work_request: 'the request',
  client: 'the client',
};

export function AttachmentRow({
  attachment,
  shownOn,
}: {
  attachment: Attachment;
  shownOn: AttachmentOwner;
}) {
  const { id, name, ownerType, ownerId, contentType, byteCount } = attachment;
  const download = useDownloadAttachment();
  const deleteAttachment = useDeleteAttachment();
  const { confirm, confirmDialog } = useConfirmDialog();
  const isInherited = ownerType !== shownOn.ownerType || ownerId !== shownOn.ownerId;
  const size = formatFileSize(byteCount);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: isInherited
        ? `It belongs to ${OWNER_NAMES[ownerType]}, so it is removed from every appointment that shows it.`
        : 'It is removed from the phones too.',
      confirmLabel: 'Remove file',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteAttachment.mutateAsync({ params: { id } });
      showToast('File removed');
    }
  }

  return (
    <Row>
      <Touchable
        aria-label={`Download ${name}`}
        aria-busy={download.isPending}
        style={styles.download}
        onPress={download.isPending ? undefined : () => download.mutate(attachment)}
      >
        {download.isPending ? (
          <ActivityIndicator aria-hidden size={ICON_SIZE} color={BRAND.blue} />
        ) : (
          <Icon
            name={contentType === 'application/pdf' ? 'file-text' : 'image'}
            size={ICON_SIZE}
            color="link"
          />
        )}
        <TitleCell
          title={name}
          subtitle={isInherited ? `${size} · From ${OWNER_NAMES[ownerType]}` : size}
        />
      </Touchable>
      <IconButton
        icon="trash-2"
        label={`Remove ${name}`}
        color="muted"
        disabled={deleteAttachment.isPending}
        onPress={() => void confirmAndDelete().catch(showErrorToast)}
      />
      {confirmDialog}
    </Row>
  );
}

export function UploadRow({ upload }: { upload: Upload }) {
  const { file, progress, error } = upload;
  const startUpload = useStartUpload();

  function retryUpload(): void {
    removeUpload(upload);
    startUpload(upload);
  }

  return (
    <Row gap={12}>
      <Icon
        name={error ? 'alert-circle' : 'upload'}
        size={ICON_SIZE}
        color={error ? 'danger' : 'muted'}
      />
      <Column fill gap={4}>
        <TitleCell title={file.name} />
        {error ? (
          <AppText variant="label" color="danger">
            {describeError(error)}
          </AppText>
        ) : (
          <ProgressBar
            label={`Uploading ${file.name}`}
            value={Math.round(progress * 100)}
            max={100}
          />
        )}
      </Column>
      {error && isTransientError(error) && (
        <IconButton icon="refresh-cw" label={`Try ${file.name} again`} onPress={retryUpload} />
      )}
      <IconButton
        icon="x"
        label={`${error ? 'Dismiss' : 'Cancel'} ${file.name}`}
        color="muted"
        onPress={() => removeUpload(upload)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  download: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
