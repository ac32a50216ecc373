import { LANGUAGE_OPTIONS, LANGUAGES } from '@crewdocket/domain/i18n/languages';
import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLanguageSetting } from '@/contexts/phone/LanguageContext';
import type { LanguagePreference } from '@/lib/phone/language';

export function LanguageButton(props: Pick<ButtonProps, 'variant' | 'small'>) {
  const { language, formatMessage } = useFormatter();
  const { preference, setPreference } = useLanguageSetting();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = LANGUAGES[language];

  function chooseLanguage(value: LanguagePreference): void {
    setIsOpen(false);
    setPreference(value);
  }

  return (
    <>
      <Button
        {...props}
        label={name}
        aria-label={formatMessage('settings.currentLanguage', { name })}
        icon="globe"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={formatMessage('settings.language')} onClose={() => setIsOpen(false)}>
          <RadioGroup<LanguagePreference>
            label={formatMessage('settings.language')}
            options={[
              { value: 'system', label: formatMessage('settings.systemLanguage') },
              ...LANGUAGE_OPTIONS,
            ]}
            value={preference}
            onChange={chooseLanguage}
          />
        </BottomSheet>
      )}
    </>
  );
}
