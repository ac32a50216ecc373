import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BRAND } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { explainError } from '@/lib/errorMessages';

import { AppText } from './AppText';
import { Button } from './Button';
import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  action?: ReactNode;
}

export function EmptyView({ icon, title, message, action }: EmptyViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={24} color="info" />
      </View>
      <AppText variant="subheading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action}
    </View>
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { formatMessage, renderMessage } = useFormatter();
  const message = renderMessage(explainError(error));
  const hasMalformedId = hasErrorCode(error, 'invalid_input') && error.fields?.id !== undefined;
  if (hasMalformedId || hasErrorCode(error, 'not_found')) {
    return <EmptyView icon="search" title={formatMessage('common.notFound')} message={message} />;
  }
  return (
    <EmptyView
      icon="cloud-off"
      title={formatMessage('common.loadFailed')}
      message={message}
      action={
        <Button
          label={formatMessage('common.tryAgain')}
          variant="secondary"
          icon="refresh-cw"
          onPress={onRetry}
        />
      }
    />
  );
}

export function LoadingView() {
  const { formatMessage } = useFormatter();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator
        aria-label={formatMessage('common.loading')}
        size="large"
        color={BRAND.blue}
      />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  iconCircle: {
    width: 56,
    height: 56,
    marginBottom: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: tones.info.tint,
  },
  message: { maxWidth: 380, marginBottom: 8 },
}));
