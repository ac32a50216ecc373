import { XLSX_CONTENT_TYPE, type Endpoint } from './endpoint';
import { reportExportQuerySchema } from '../schemas/reportActions';

export const exportsApi = {
  getReportsCsv: {
    method: 'GET',
    path: '/reports/export.csv',
    access: 'console',
    summary: 'Stream the matching reports as CSV, oldest first',
    query: reportExportQuerySchema,
    download: { contentType: 'text/csv' },
  },
  getReportsXlsx: {
    method: 'GET',
    path: '/reports/export.xlsx',
    access: 'console',
    summary: 'Stream the matching reports as a workbook, with a sheet for each table',
    query: reportExportQuerySchema,
    download: { contentType: XLSX_CONTENT_TYPE },
  },
  getReportsZip: {
    method: 'GET',
    path: '/reports/export.zip',
    access: 'console',
    summary: 'Stream the matching reports as a ZIP of PDFs, oldest first',
    query: reportExportQuerySchema,
    download: { contentType: 'application/zip' },
  },
} as const satisfies Record<string, Endpoint>;
