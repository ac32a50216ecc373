import { LIMITS } from '@crewdocket/domain/limits';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AppointmentForm } from '@/hooks/phone/useAppointmentForm';
import { useSiteSuggestions } from '@/hooks/phone/useSiteSuggestions';
import { getSiteKey, type Site } from '@/lib/phone/agenda/sites';

/** One row, which fits between the field and the keyboard. */
function SiteSuggestions({ sites, onPick }: { sites: Site[]; onPick: (site: Site) => void }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {sites.map((site) => (
        <PressableCard
          key={getSiteKey(site)}
          style={styles.suggestion}
          onPress={() => onPick(site)}
        >
          <AppText variant="label" weight="semibold" color="link" numberOfLines={1}>
            {site.clientName}
          </AppText>
          {site.address !== '' && (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {site.address}
            </AppText>
          )}
        </PressableCard>
      ))}
    </ScrollView>
  );
}

export function SiteFields({ form, control, pickSite }: AppointmentForm) {
  const { formatMessage } = useFormatter();
  const clientName = useWatch({ control, name: 'clientName' });
  const [acceptedName, setAcceptedName] = useState(clientName);
  const sites = useSiteSuggestions(clientName === acceptedName ? '' : clientName.trim());

  function acceptSite(site: Site): void {
    setAcceptedName(site.clientName);
    pickSite(site);
    Keyboard.dismiss();
  }

  return (
    <>
      <Column gap={8}>
        <FormTextField
          control={control}
          name="clientName"
          label={formatMessage('common.client')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('address')}
        />
        {sites.length > 0 && <SiteSuggestions sites={sites} onPick={acceptSite} />}
      </Column>
      <FormTextField
        control={control}
        name="address"
        label={formatMessage('common.address')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={LIMITS.shortTextLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('clientPhone')}
      />
      <FormTextField
        control={control}
        name="clientPhone"
        label={formatMessage('work.phone')}
        placeholder={formatMessage('common.optional')}
        autoComplete="off"
        inputMode="tel"
        maxLength={LIMITS.nameLength}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 8 },
  suggestion: {
    justifyContent: 'center',
    gap: 0,
    maxWidth: 240,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    boxShadow: 'none',
  },
});
