import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

const PROGRAMS = ['swift', 'swiftc', 'kotlinc', 'ktlint', 'java'];
const DEBIAN_JARS = ['gson', 'junit4', 'hamcrest'].map((name) => `/usr/share/java/${name}.jar`);
const KOTLIN_CORE = 'wear/src/*/kotlin/app/kilopaw/wear/core/*.kt';
const KOTLIN_PACKAGE = 'app.kilopaw.wear.core';
// The Kotlin that React Native's Gradle build brings.
const KOTLIN_VERSION = '2.1';

const jars = process.env.CLASSPATH?.split(path.delimiter) ?? DEBIAN_JARS;

function fail(message: string): never {
  console.error(`\n${message}`);
  process.exit(1);
}

function requireTools() {
  const missing = [
    ...PROGRAMS.filter((program) => !which.sync(program, { nothrow: true })),
    ...jars.filter((jar) => !existsSync(jar)),
  ];
  if (missing.length > 0) {
    fail(`Missing: ${missing.join(', ')}. "Testing" in docs/watch-apps.md says what to install.`);
  }
}

/** Asks Git, so that generated and installed files stay out. */
function projectFiles(...patterns: string[]) {
  const args = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...patterns];
  return execFileSync('git', args, { encoding: 'utf8' }).split('\0').filter(existsSync);
}

function run(program: string, args: string[], cwd = '.') {
  const { status } = spawnSync(program, args, { cwd, stdio: 'inherit' });
  if (status !== 0) fail(`${program} failed.`);
}

function parseSwift() {
  const files = projectFiles('*.swift');
  console.log(`Parsing ${files.length} Swift files`);
  // One at a time, because the compiler refuses two files of the same name.
  for (const file of files) run('swiftc', ['-frontend', '-parse', file]);
}

function parseKotlin() {
  const files = projectFiles('*.kt', '*.kts');
  console.log(`Parsing ${files.length} Kotlin files`);
  run('ktlint', ['--editorconfig=test/native/syntax-only.editorconfig', ...files]);
}

function testSwiftCore() {
  console.log('Testing the watchOS core');
  run('swift', [
    'test',
    '--package-path=targets',
    '--scratch-path=.build/swift',
    '--disable-xctest',
  ]);
}

function testKotlinCore() {
  console.log('Testing the Wear OS core');
  const sources = projectFiles(KOTLIN_CORE);
  const coreJar = path.resolve('.build/kotlin/core.jar');
  const options = ['-language-version', KOTLIN_VERSION, '-include-runtime', '-d', coreJar];
  run('kotlinc', [...options, '-classpath', jars.join(path.delimiter), ...sources]);

  const classpath = [coreJar, ...jars].join(path.delimiter);
  const testClasses = sources
    .filter((file) => file.endsWith('Test.kt'))
    .map((file) => `${KOTLIN_PACKAGE}.${path.basename(file, '.kt')}`);
  run('java', ['-classpath', classpath, 'org.junit.runner.JUnitCore', ...testClasses], 'wear');
}

requireTools();
parseSwift();
parseKotlin();
testKotlinCore();
testSwiftCore();
