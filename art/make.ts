import { parseArgs } from 'node:util';

import { isCurrent, writeArtFile } from './art-file';
import { worldImages } from './world';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

const files = [...worldImages()];
const staleFiles = files.filter((file) => !isCurrent(file));

if (!values.check) {
  staleFiles.forEach(writeArtFile);
  console.log(`Wrote ${staleFiles.length} of ${files.length} files.`);
} else if (staleFiles.length > 0) {
  console.error('These files no longer match art/. Run `npm run art` and commit them:');
  staleFiles.forEach((file) => console.error(`  ${file.path}`));
  process.exitCode = 1;
} else {
  console.log(`All ${files.length} files match art/.`);
}
