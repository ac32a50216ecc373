import { SignedInProviders } from '@/components/phone/SignedInProviders';
import { StaffNavigator } from '@/components/phone/StaffNavigator';

// Puts the Agenda beneath a screen that was opened by a link.
export const unstable_settings = { anchor: 'index' };

export default function StaffLayout() {
  return (
    <SignedInProviders>
      <StaffNavigator />
    </SignedInProviders>
  );
}
