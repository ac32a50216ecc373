export { ReportListScreen as default } from '@/components/reports/ReportListScreen';
