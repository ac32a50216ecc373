import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { BRAND, RADII } from '@/constants/theme';

import { usePageTitle } from './usePageTitle';

interface EntryPageProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The navy page with the logo and one card, for every screen outside the signed-in shells. */
export function EntryPage({ title, subtitle, children }: EntryPageProps) {
  const styles = useStyles();
  usePageTitle(title);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <SafeAreaView style={styles.column}>
          <Column gap={12} align="center">
            <View style={styles.logo}>
              <Icon name="clipboard" size={36} color="gold" />
            </View>
            <AppText
              variant="title"
              color="onBrand"
              maxFontSizeMultiplier={1.4}
              style={styles.productName}
            >
              Crewdocket
            </AppText>
          </Column>
          <View style={styles.card}>
            <Column gap={4}>
              <AppText variant="title" headingLevel={1}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="label" color="muted">
                  {subtitle}
                </AppText>
              )}
            </Column>
            {children}
          </View>
        </SafeAreaView>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: BRAND.navy },
  circle: { position: 'absolute', borderRadius: '50%', backgroundColor: BRAND.overlayFaint },
  topCircle: { width: 240, height: 240, top: -80, right: -80 },
  bottomCircle: { width: 160, height: 160, bottom: -40, left: -40 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  column: { width: '100%', maxWidth: 440, gap: 24 },
  logo: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: BRAND.overlayBorder,
    backgroundColor: BRAND.overlay,
  },
  productName: { fontSize: 30, lineHeight: 38 },
  card: {
    gap: 16,
    padding: 24,
    borderRadius: RADII.entryCard,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
