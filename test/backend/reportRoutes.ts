import { createHash } from 'node:crypto';

import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { createApiError } from '@crewdocket/domain/errors';
import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import { difference, intersection } from 'es-toolkit';

import { buildNewestFirstPage, getCurrentTemplate, insertRecord, requireRecord } from './state';

export function listOwnReports({ state, user }) {
  return state.reports.filter(({ authorId }) => authorId === user.id);
}

function getReport(request) {
  return requireRecord(listOwnReports(request), request.params.id);
}

/** No manager corrects a report here. */
function getReportDetails(request) {
  const report = getReport(request);
  return {
    ...report,
    submittedHeading: report.heading,
    correctedValues: null,
    corrections: [],
    appointmentHeading: null,
    timeOnSite: { startedAt: report.submittedAt, endedAt: null },
    voidedByName: null,
    voidReason: null,
    revision: 1,
  };
}

function markPhotosLost(request) {
  const report = getReport(request);
  report.lostPhotos.push(...intersection(report.missingPhotos, request.body.hashes));
  report.missingPhotos = difference(report.missingPhotos, request.body.hashes);
}

function submitReport(request) {
  const { state, user, body } = request;
  const storedReport = listOwnReports(request).find(({ localId }) => localId === body.localId);
  if (storedReport !== undefined) {
    return storedReport;
  }
  const appointment = requireRecord(
    state.appointments.filter(({ participantIds }) => participantIds.includes(user.id)),
    body.appointmentId,
  );
  const template = requireRecord(state.templates, body.templateId);
  assertValidSubmission(body, template);

  appointment.hasReport = true;
  return insertRecord(state, 'reports', {
    heading: getHeading(appointment),
    ...body,
    number: state.reports.length + 1,
    projectId: appointment.projectId,
    clientId: appointment.clientId,
    authorId: user.id,
    authorName: user.displayName,
    status: 'submitted',
    photoUrls: [],
    lostPhotos: [],
    missingPhotos: listPhotoHashes(template.fields, body.values),
    receivedAt: state.getTimestamp(),
    invoicedAt: null,
  });
}

async function uploadPhoto(request) {
  const report = getReport(request);
  const bytes = new Uint8Array(await request.file.arrayBuffer());
  const hash = createHash('sha256').update(bytes).digest('hex');
  const url = buildEndpointUrl(reportsApi.getPhoto, { params: { id: report.id, hash } });
  if (report.missingPhotos.includes(hash)) {
    report.missingPhotos = report.missingPhotos.filter((missingHash) => missingHash !== hash);
    report.photoUrls.push(url);
  }
  if (!report.photoUrls.includes(url)) {
    throw createApiError('invalid_photo');
  }
  return report;
}

export const REPORT_ROUTES = [
  { endpoint: templatesApi.getCurrent, handle: ({ state }) => getCurrentTemplate(state) },
  {
    endpoint: templatesApi.get,
    handle: ({ state, params }) => requireRecord(state.templates, params.id),
  },
  // This backend is never restored, so it lacks nothing that it has acknowledged.
  { endpoint: recoveryApi.findMissing, handle: () => ({ missingIds: [] }) },
  { endpoint: reportsApi.submit, handle: submitReport },
  { endpoint: reportsApi.get, handle: getReportDetails },
  { endpoint: reportsApi.markPhotosLost, handle: markPhotosLost },
  { endpoint: reportsApi.uploadPhoto, handle: uploadPhoto },
  {
    endpoint: reportsApi.list,
    handle: (request) => buildNewestFirstPage(listOwnReports(request), request.query.limit),
  },
];
