// Prints the size of the Android release bundle as Hermes bytecode, compiled as Gradle does.
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const COMPILER_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const BYTECODE_FILE = 'build/bundles/android.hbc';

execFileSync(
  `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`,
  [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    BYTECODE_FILE,
    'build/bundles/android.js',
  ],
);
console.log(`${BYTECODE_FILE}: ${(statSync(BYTECODE_FILE).size / 1e6).toFixed(2)} MB`);
