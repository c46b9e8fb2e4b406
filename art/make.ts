import { parseArgs } from 'node:util';

import { appIcons } from './app-icons';
import { isCurrent, writeArtFile } from './art-file';
import { petLayers } from './pet/layers';
import { phoneFiles } from './phone-files';
import { poster } from './poster';
import { watchFiles } from './watch-files';
import { worldImages } from './world';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

const layers = petLayers();
const files = [
  ...phoneFiles(layers),
  ...watchFiles(layers),
  ...appIcons(),
  poster(),
  ...worldImages(),
];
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
