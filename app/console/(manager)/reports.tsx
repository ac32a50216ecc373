export { ReportListScreen as default } from '@/components/console/reports/ReportListScreen';
