// Fails on a missing, unused, empty or malformed message.
import { readdirSync, readFileSync } from 'node:fs';

import { CATALOGS } from '@crewdocket/domain/i18n/catalogs';
import { SHARED_MESSAGES } from '@crewdocket/domain/i18n/en/shared';
import { languageSchema } from '@crewdocket/domain/i18n/languages';

import { listTranslationProblems, listUsageProblems } from './catalogProblems';

const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'contexts',
  'domain/src',
  'hooks',
  'lib',
  'server/src',
];
const CATALOG_FILE = /\/i18n\/\w+\//;

function readSources(): Record<string, string> {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(
      (name) => `${directory}/${name.replaceAll('\\', '/')}`,
    ),
  ).filter((path) => /\.tsx?$/.test(path) && !CATALOG_FILE.test(path));
  return Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const codes = Object.keys(CATALOGS.en);
const problems = [
  ...languageSchema.options.flatMap((language) =>
    listTranslationProblems(language, CATALOGS[language], CATALOGS.en),
  ),
  ...listUsageProblems({ codes, sharedCodes: Object.keys(SHARED_MESSAGES) }, readSources()),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${codes.length} messages in ${languageSchema.options.length} languages`);
}
