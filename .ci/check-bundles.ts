import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Fails if a release bundle is too large, or holds anything that is only for development.

const MAX_MEGABYTES = 8;
const NOT_SHIPPED = /^\/?(dev|test|bench|art|backend|packages\/rules\/src\/testing)\//;
const ALWAYS_SHIPPED = /^\/?app\/create-app\.tsx$/;

type Metadata = { fileMetadata: Record<string, { bundle: string }> };

const exportFolder = process.argv[2] ?? 'dist';

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(exportFolder, file), 'utf8')) as Value;
}

const { fileMetadata } = readJson<Metadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const megabytes = statSync(path.join(exportFolder, bundle)).size / 1e6;
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files`);

  if (!sources.some((source) => ALWAYS_SHIPPED.test(source))) {
    throw new Error('The source map’s paths are not in the form that this check reads.');
  }
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  if (megabytes > MAX_MEGABYTES)
    throw new Error(`The ${platform} bundle is over ${MAX_MEGABYTES} MB.`);
}
