// Writes .br and .gz copies of the console's files, which the server sends without compressing.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { CONSOLE_BUILD_DIRECTORY } from '../src/paths';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf)$/;
const GZIP_OPTIONS = { level: constants.Z_BEST_COMPRESSION };

async function compressFile(fileName: string): Promise<void> {
  const filePath = path.join(CONSOLE_BUILD_DIRECTORY, fileName);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, GZIP_OPTIONS));
}

const fileNames = await readdir(CONSOLE_BUILD_DIRECTORY, { recursive: true });
await Promise.all(fileNames.filter((name) => COMPRESSIBLE_FILE.test(name)).map(compressFile));
