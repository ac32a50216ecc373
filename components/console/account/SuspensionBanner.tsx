import { authApi } from '@crewdocket/domain/api/auth';
import { hasErrorCode } from '@crewdocket/domain/errors';

import { Banner } from '@/components/ui/Banner';
import { useApiQuery } from '@/hooks/useApiQuery';

/** Explains why a console that was open when its company was suspended no longer updates. */
export function SuspensionBanner() {
  const { error } = useApiQuery(authApi.getAccount, {}, { dependsOn: ['user', 'company'] });
  if (!hasErrorCode(error, 'company_suspended')) {
    return null;
  }
  return (
    <Banner fullWidth tone="danger">
      {error.message}
    </Banner>
  );
}
