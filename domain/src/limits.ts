/** Every size limit of the product. The app enforces them while typing and the server on receipt. */
export const LIMITS = {
  nameLength: 200,
  shortTextLength: 500,
  longTextLength: 10_000,
  passwordLength: 200,
  /** Per company, archived ones included. */
  namedTemplateCount: 100,
  templateFieldCount: 150,
  tableColumnCount: 6,
  tableRowCount: 100,
  /** A phone holds this many earlier reports for each of its nearest unfinished appointments. */
  earlierReportCount: 3,
  earlierReportAppointmentCount: 100,
  fieldOptionCount: 200,
  /** A whole template or report as UTF-8 JSON, without photos. */
  documentBytes: 500_000,
  assigneeCount: 20,
  jsonBodyBytes: 1_000_000,
  photoBytes: 5_000_000,
  photoLongEdgePixels: 1600,
  photosPerField: 5,
  attachmentBytes: 10_000_000,
  /** Per appointment, series, request or client. */
  attachmentCount: 10,
  /** A phone fetches the attachments of this many days ahead, up to `phoneAttachmentBytes`. */
  attachmentPrefetchDays: 7,
  phoneAttachmentBytes: 200_000_000,
  /** How long after a finished appointment's end its assignees can still read its attachments. */
  attachmentAccessDays: 7,
  signaturePointCount: 10_000,
  appointmentDays: 366,
  rangeDays: 100,
  /** How long an agenda lists a deleted appointment, so that it does not grow with history. */
  deletionNoticeDays: 366,
  pageRowCount: 200,
  /** What a phone downloads in one request, so that a weak link still makes progress. */
  syncBatchBytes: 500_000,
  /** A phone holds the newest alerts, and beyond those the newest that are still unread. */
  syncedAlertCount: 100,
  syncedUnreadAlertCount: 1_000,
  seriesOccurrenceCount: 500,
  /** How far ahead a series with no end is booked. */
  seriesHorizonMonths: 13,
  timeOffDays: 366,
  bulkItemCount: 500,
  importFileBytes: 20_000_000,
  importRowCount: 50_000,
  logoBytes: 5_000_000,
  logoMegapixels: 25,
  /** Photos beyond this total are embedded in a PDF at thumbnail size. */
  pdfPhotoBytes: 12_000_000,
  /** In base64 it stays under 10 MB, the lowest limit that mail servers commonly have. */
  mailedPdfBytes: 7_000_000,
  mailingReportCount: 500,
  zipReportCount: 5_000,
  /** The full tables of that many reports fit in the 1,048,576 rows of a sheet. */
  xlsxReportCount: 10_000,
  xlsxTimeEntryCount: 200_000,
  /** Per request. The ids of that many reports, which an undo sends, fit in `jsonBodyBytes`. */
  invoicingReportCount: 20_000,
} as const;
