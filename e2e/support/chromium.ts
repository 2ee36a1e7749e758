import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}
