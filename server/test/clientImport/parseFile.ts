import { parseClientFile } from '@crewdocket/server/clientImport/worker/parseClientFile';
import iconv from 'iconv-lite';

export function parseBytes(bytes, options = {}) {
  return parseClientFile({ bytes, options, country: 'GB' });
}

export function parseText(text, { savedAs = 'utf8', ...options } = {}) {
  return parseBytes(iconv.encode(text, savedAs), options);
}
