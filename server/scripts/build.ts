import { writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from '../package.json';

// The domain workspace is TypeScript source, so it is bundled. Registry packages stay external.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@crewdocket/'),
);

const { metafile } = await build({
  entryPoints: {
    main: 'src/main.ts',
    'workers/clientImport': 'src/clientImport/worker/runTask.ts',
    'workers/pdf': 'src/pdf/worker/renderPdf.ts',
    manageCompanies: 'src/manageCompanies.ts',
    resetManager: 'src/resetManager.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  metafile: true,
  external,
});

// Lists every bundled file, for the check that no development code is released.
await writeFile('dist/metafile.json', JSON.stringify(metafile));
