import { XLSX_CONTENT_TYPE, type Endpoint } from './endpoint';
import { localeQuerySchema } from '../schemas/locale';
import { reportExportQuerySchema, reportIdsSchema } from '../schemas/reportActions';

/** POST, because thousands of ids do not fit in a URL. */
const SELECTION_EXPORT = {
  method: 'POST',
  access: 'console',
  summary: 'Like the GET route, for exactly the given reports; none may be void',
  query: localeQuerySchema,
  body: reportIdsSchema,
} as const;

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
  getSelectionCsv: {
    ...SELECTION_EXPORT,
    path: '/reports/export.csv',
    download: { contentType: 'text/csv' },
  },
  getSelectionXlsx: {
    ...SELECTION_EXPORT,
    path: '/reports/export.xlsx',
    download: { contentType: XLSX_CONTENT_TYPE },
  },
  getSelectionZip: {
    ...SELECTION_EXPORT,
    path: '/reports/export.zip',
    download: { contentType: 'application/zip' },
  },
} as const satisfies Record<string, Endpoint>;
