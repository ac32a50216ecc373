import { createLazyPage } from '@/components/console/createLazyPage';

export default createLazyPage('CompanyScreen');
