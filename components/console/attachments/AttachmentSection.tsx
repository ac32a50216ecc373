import { LIMITS } from '@crewdocket/domain/limits';
import { formatFileSize } from '@crewdocket/domain/rules/storageQuota';
import type { AttachmentOwner } from '@crewdocket/domain/schemas/attachment';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { RADII } from '@/constants/theme';
import { useAttachments, useStartUpload, useUploads } from '@/hooks/console/attachments';
import { useFileDrop } from '@/hooks/console/useFileDrop';
import { pickAttachmentFiles } from '@/lib/console/attachmentUploads';
import { showErrorToast } from '@/lib/toasts';

import { AttachmentRow, UploadRow } from './attachmentRows';

interface AttachmentSectionProps {
  owner: AttachmentOwner;
  /** The series of an appointment, which can take new files in its place. */
  seriesId?: string | null;
}

export function AttachmentSection({ owner, seriesId }: AttachmentSectionProps) {
  const styles = useStyles();
  const attachments = useAttachments(owner);
  const startUpload = useStartUpload();
  const [isForSeries, setIsForSeries] = useState(false);
  const series = seriesId ? ({ ownerType: 'series', ownerId: seriesId } as const) : undefined;
  const uploads = useUploads(compact([owner, series]));
  const isDragging = useFileDrop(addFiles);

  function addFiles(files: File[]): void {
    for (const file of files) {
      startUpload({ file, owner: series && isForSeries ? series : owner });
    }
  }

  return (
    <Column role="group" aria-label="Files" gap={8}>
      <SectionTitle>Files</SectionTitle>
      {/* Most records have no file, so a spinner would only make the panel jump. */}
      {!attachments.isPending && (
        <QueryView query={attachments}>
          {({ items }) =>
            items.map((attachment) => (
              <AttachmentRow key={attachment.id} attachment={attachment} shownOn={owner} />
            ))
          }
        </QueryView>
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      <Column style={[styles.dropZone, isDragging && styles.activeDropZone]}>
        {series && (
          <Checkbox
            label="Add to every visit of the series"
            value={isForSeries}
            onChange={setIsForSeries}
          />
        )}
        <Row gap={12}>
          <Button
            small
            label="Add files"
            icon="paperclip"
            variant="secondary"
            onPress={() => void pickAttachmentFiles().then(addFiles, showErrorToast)}
          />
          <AppText variant="caption" color={isDragging ? 'info' : 'muted'}>
            Or drop them here. PDF, JPEG, PNG or WebP, up to{' '}
            {formatFileSize(LIMITS.attachmentBytes)}. The assignees get them on the phone.
          </AppText>
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  dropZone: {
    gap: 4,
    padding: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: RADII.chip,
  },
  activeDropZone: { borderColor: tones.info.text, backgroundColor: tones.info.tint },
}));
