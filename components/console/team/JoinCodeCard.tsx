import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GradientFill } from '@/components/ui/GradientFill';
import { Column, Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { BRAND, GRADIENTS, RADII } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useRegenerateJoinCode } from '@/hooks/console/company';
import { showErrorToast, showToast } from '@/lib/toasts';

const REGENERATE_CONFIRMATION = {
  title: 'Regenerate the company code?',
  message: 'The current code stops working. People who have already joined are not affected.',
  confirmLabel: 'Regenerate code',
};

export function JoinCodeCard() {
  const { joinCode = '' } = useAccount().company;
  const regenerateJoinCode = useRegenerateJoinCode();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function copyCode(): Promise<void> {
    try {
      await navigator.clipboard.writeText(joinCode);
      showToast('Company code copied');
    } catch {
      showToast('Copying is blocked. Select the code to copy it.');
    }
  }

  async function regenerateCode(): Promise<void> {
    if (await confirm(REGENERATE_CONFIRMATION)) {
      await regenerateJoinCode.mutateAsync({});
      showToast('Company code regenerated');
    }
  }

  return (
    <Row wrap gap={16} style={styles.card}>
      <GradientFill colors={GRADIENTS.button} />
      <Column gap={2} style={styles.details}>
        <AppText variant="overline" color="gold" headingLevel={2}>
          Company code
        </AppText>
        <AppText selectable testID="join-code" variant="title" color="onBrand" style={styles.code}>
          {joinCode}
        </AppText>
        <AppText variant="label" color="onBrandMuted">
          Employees enter it in the phone app, under Join company.
        </AppText>
      </Column>
      <Row>
        <Button label="Copy" icon="copy" variant="light" onPress={() => void copyCode()} />
        <Button
          label="Regenerate"
          icon="refresh-cw"
          variant="translucent"
          loading={regenerateJoinCode.isPending}
          onPress={() => void regenerateCode().catch(showErrorToast)}
        />
      </Row>
      {confirmDialog}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 0,
    padding: 20,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: BRAND.navy,
  },
  details: { flexGrow: 1, flexBasis: 260 },
  code: { letterSpacing: 4 },
});
