// Fails if a release bundle contains a file that it must not. It exports the phone's bundles, and
// reads those of the console and the server from the output of `npm run build`.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

const DEVELOPMENT_FILE = /(^|\/)(dev|test|bench)\//;

const CONSOLE_FILE = /\/console\//;
const PHONE_FILE = /\/(phone|\(phone\))\//;
const UNSHARED_CATALOG = /\/i18n\/\w+\/catalog\.ts$/;
const PHONE_PLATFORMS = ['ios', 'android'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapFiles = readdirSync(bundleDirectory).filter((fileName) => fileName.endsWith('.map'));
  return mapFiles.flatMap(
    (fileName) => sourceMapSchema.parse(readJson(path.join(bundleDirectory, fileName))).sources,
  );
}

function assertSourcesAllowed(
  bundleName: string,
  sources: string[],
  forbiddenPatterns: RegExp[],
): void {
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = projectSources.filter((source) =>
    forbiddenPatterns.some((pattern) => pattern.test(source)),
  );
  if (projectSources.length === 0) {
    throw new Error(`The ${bundleName} bundle lists no project files`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${bundleName} bundle must not contain:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${bundleName}: ${projectSources.length} project files, all of them release code`);
}

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'crewdocket-export-'));
try {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecodeFlags = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformFlags = PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputFlags = ['--source-maps', '--output-dir', exportDirectory];
  execFileSync('npx', ['expo', 'export', ...platformFlags, ...outputFlags, ...bytecodeFlags], {
    env: {
      ...process.env,
      API_URL: 'https://crewdocket.example',
      PRIVACY_POLICY_URL: 'https://crewdocket.example/privacy',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const platform of PHONE_PLATFORMS) {
    assertSourcesAllowed(platform, listBundledSources(exportDirectory, platform), [
      DEVELOPMENT_FILE,
      CONSOLE_FILE,
    ]);
  }
} finally {
  rmSync(exportDirectory, { recursive: true });
}

assertSourcesAllowed('web', listBundledSources('dist', 'web'), [
  DEVELOPMENT_FILE,
  PHONE_FILE,
  UNSHARED_CATALOG,
]);

const { inputs } = metafileSchema.parse(readJson('server/dist/metafile.json'));
assertSourcesAllowed('server', Object.keys(inputs), [DEVELOPMENT_FILE]);
