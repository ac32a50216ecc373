import type { PhoneServices } from '@/services/phone/phoneServices';

import { getPhoneSession } from '../session/phoneSession';

/** The body of the background task. The process may have been started without any screen. */
export async function runBackgroundSync(services: PhoneServices): Promise<void> {
  const session = getPhoneSession(services);
  await session.restoreSession();
  const state = session.store.getState();
  if (state.status === 'signedIn') {
    await state.engine.sync();
  }
}
