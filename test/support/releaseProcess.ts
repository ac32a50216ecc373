// Runs the output of `npm run build` as a child process on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { generateSecret } from '@crewdocket/server/auth/secrets';

const ENTRY_FILE = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));
const LISTENING_LINE = /Crewdocket is listening at (http:\/\/[\d.:]+)/;

/** A complete environment. Processes that share one accept each other's tokens. */
export function createReleaseSettings(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: generateSecret(),
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'office@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
}

function spawnReleaseProcess(settings) {
  const child = spawn(process.execPath, [ENTRY_FILE], { env: { ...process.env, ...settings } });
  const outputLines = [];
  const listening = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const url = LISTENING_LINE.exec(line)?.[1];
        if (url !== undefined) {
          resolve(url);
        }
      });
    }
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, outputLines, listening, exited };
}

/** Resolves when the server accepts requests. `stop` resolves with the exit code. */
export async function startReleaseProcess(settings) {
  const { child, outputLines, listening, exited } = spawnReleaseProcess(settings);
  const url = await Promise.race([listening, exited]);
  if (typeof url !== 'string') {
    throw new Error(`The release server exited at start:\n${outputLines.join('\n')}`);
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid, outputLines, stop };
}

/** For settings that must prevent the start. A server that starts anyway is stopped. */
export async function runFailingStart(settings) {
  const { child, outputLines, listening, exited } = spawnReleaseProcess(settings);
  void listening.then(() => child.kill());
  return { exitCode: await exited, outputLines };
}
