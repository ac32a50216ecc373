export function buildEmptyInput() {
  return {};
}

/** The input of a route whose path names `record`. */
export function buildRecordInput(record, body) {
  return { params: { id: record.id }, ...(body && { body }) };
}

/** A create as a new request, and as a repeat of the one that created `existingRecord`. */
export function buildCreateInputs(existingRecord, body) {
  return [{ body }, { body: { ...body, id: existingRecord.id } }];
}

export function buildPageInput() {
  return { query: { limit: 10, cursor: undefined } };
}
