import which from 'which';

import { loadEnvFile } from '../../dev/server/databases';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  loadEnvFile();
  const pathMatches = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? pathMatches.find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getChromiumLaunchOptions() {
  // On a machine without a GPU, emulating one takes processor time from the page.
  return { executablePath: findChromium(), args: ['--disable-gpu'] };
}
