import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { EarlierReportsCard } from '@/components/console/reports/EarlierReportsCard';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useCompany } from '@/hooks/console/company';

import { CompanyDetailsCard } from './CompanyDetailsCard';
import { DeleteCompanyCard } from './DeleteCompanyCard';
import { LogoCard } from './LogoCard';
import { StorageCard } from './StorageCard';

export function CompanyScreen() {
  const company = useCompany();
  return (
    <ConsolePage title="Company">
      <Column gap={16} style={styles.content}>
        <CompanyDetailsCard />
        <QueryView query={company}>
          {({ logoHash, sharesEarlierReports }) => (
            <>
              <LogoCard hasLogo={logoHash !== null} />
              <EarlierReportsCard isEnabled={sharesEarlierReports} />
            </>
          )}
        </QueryView>
        <StorageCard />
        <DeleteCompanyCard />
      </Column>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 640 } });
