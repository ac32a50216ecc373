import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAccount } from '@/contexts/AccountContext';
import { useExternalActions } from '@/hooks/phone/externalApps';
import { splitAtLinks } from '@/lib/phone/agenda/textLinks';

/** Text in which web addresses, e-mail addresses and phone numbers can be tapped. */
export function LinkedText({ text }: { text: string }) {
  const { country } = useAccount().company;
  const { openLink, startCall } = useExternalActions();
  const segments = useMemo(() => splitAtLinks(text, country), [text, country]);

  return (
    <AppText selectable>
      {segments.map((segment, index) =>
        segment.type === 'text' ? (
          segment.text
        ) : (
          <AppText
            key={index}
            role="link"
            color="link"
            weight="semibold"
            style={styles.link}
            onPress={() => (segment.type === 'phone' ? startCall(segment) : openLink(segment))}
          >
            {segment.text}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
