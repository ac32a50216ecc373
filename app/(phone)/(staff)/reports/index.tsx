export { MyReportsScreen as default } from '@/components/myReports/MyReportsScreen';
