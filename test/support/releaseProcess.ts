// Runs the output of `npm run build` as a child process on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { generateSecret } from '@crewdocket/server/auth/secrets';

import { RAISED_LIMITS } from '@/dev/server/localConfig';

import packageJson from '../../package.json' with { type: 'json' };

const START_COMMAND = packageJson.scripts.start.split(' ');
const LISTENING_LINE = /Crewdocket is listening at (http:\/\/[\d.:]+)/;

type Settings = Record<string, string>;

/** A complete environment. Processes that share one accept each other's tokens. */
export function createReleaseSettings(databaseUrl: string, smtpUrl: string) {
  return {
    ...RAISED_LIMITS,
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

function spawnReleaseProcess(settings: Settings) {
  // Unlike npm or a shell, `env` replaces itself with the server, which then receives the signals.
  const child = spawn('env', START_COMMAND, { env: { ...process.env, ...settings } });
  const outputLines: string[] = [];
  const listening = new Promise<string>((resolve) => {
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
  const exited = once(child, 'close').then(() => child.exitCode);
  return { child, outputLines, listening, exited };
}

/** Resolves when the server accepts requests. `stop` resolves with the exit code. */
export async function startReleaseProcess<Environment extends Settings>(settings: Environment) {
  const { child, outputLines, listening, exited } = spawnReleaseProcess(settings);
  const url = await Promise.race([listening, exited]);
  if (typeof url !== 'string' || child.pid === undefined) {
    throw new Error(`The release server exited at start:\n${outputLines.join('\n')}`);
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid, settings, outputLines, stop };
}

/** For settings that must prevent the start. A server that starts anyway is stopped. */
export async function runFailingStart(settings: Settings) {
  const { child, outputLines, listening, exited } = spawnReleaseProcess(settings);
  void listening.then(() => child.kill());
  return { exitCode: await exited, outputLines };
}
