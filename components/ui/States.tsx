import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BRAND } from '@/constants/theme';
import { describeError } from '@/lib/errorMessages';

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
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyView icon="search" title="Not found" message={error.message} />;
  }
  return (
    <EmptyView
      icon="cloud-off"
      title="Could not load this"
      message={describeError(error)}
      action={<Button label="Try again" variant="secondary" icon="refresh-cw" onPress={onRetry} />}
    />
  );
}

export function LoadingView() {
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label="Loading" size="large" color={BRAND.blue} />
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
