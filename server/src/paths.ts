// This module is one level below server/, in src/ and in the dist/ bundle alike.
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));
