import { LIMITS } from '@crewdocket/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { View } from 'react-native';

import { BlobImage } from '@/components/console/BlobImage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { RADII } from '@/constants/theme';
import { useLogo, useRemoveLogo, useSetLogo } from '@/hooks/console/company';
import { showErrorToast, showToast } from '@/lib/toasts';

const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const REMOVE_CONFIRMATION = {
  title: 'Remove the logo?',
  message: 'PDFs will show only the company’s name and address.',
  confirmLabel: 'Remove',
  destructive: true,
};

function LogoImage() {
  const { data: logo, isError } = useLogo();
  if (logo === undefined) {
    return <Icon name={isError ? 'cloud-off' : 'image'} size={24} />;
  }
  return <BlobImage blob={logo} label="Company logo" fit="contain" />;
}

export function LogoCard({ hasLogo }: { hasLogo: boolean }) {
  const styles = useStyles();
  const setLogo = useSetLogo();
  const removeLogo = useRemoveLogo();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function uploadLogo(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: LOGO_TYPES, base64: false });
    const file = assets?.[0]?.file;
    if (file !== undefined) {
      await setLogo.mutateAsync({ file });
      showToast('Logo saved');
    }
  }

  async function confirmRemoval(): Promise<void> {
    if (await confirm(REMOVE_CONFIRMATION)) {
      await removeLogo.mutateAsync({});
      showToast('Logo removed');
    }
  }

  return (
    <Card title="Logo">
      <Row wrap gap={16}>
        <View style={styles.preview}>
          {hasLogo ? (
            <LogoImage />
          ) : (
            <AppText variant="label" color="muted">
              No logo
            </AppText>
          )}
        </View>
        <Column gap={12} style={styles.controls}>
          <AppText variant="label" color="muted">
            Printed at the top of every PDF. Use a PNG, JPEG or WebP image of up to{' '}
            {LIMITS.logoBytes / 1_000_000} MB.
          </AppText>
          <Row wrap>
            <Button
              label={hasLogo ? 'Replace logo' : 'Upload logo'}
              variant="secondary"
              icon="upload"
              loading={setLogo.isPending}
              onPress={() => void uploadLogo().catch(showErrorToast)}
            />
            {hasLogo && (
              <Button
                label="Remove logo"
                variant="danger"
                loading={removeLogo.isPending}
                onPress={() => void confirmRemoval().catch(showErrorToast)}
              />
            )}
          </Row>
        </Column>
      </Row>
      {confirmDialog}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 216,
    height: 96,
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: colors.field,
  },
  controls: { flex: 1, minWidth: 240 },
}));
