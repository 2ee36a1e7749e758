import { execFileSync } from 'node:child_process';

import { createDatabaseName, runServerCommand, SERVER_BINARY } from './testServer';

/** Builds the server and the preview, and seeds the database that each test clones. */
export default async function setUpSuite() {
  const { build, preview } = await import('vite');
  const viteOptions = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], { stdio: 'inherit' });
  await build(viteOptions);

  const templateName = createDatabaseName();
  await runServerCommand(templateName, ['reset', '--accounts-file', 'dev/accounts.json']);
  const previewServer = await preview({ ...viteOptions, preview: { host: '127.0.0.1', port: 0 } });
  process.env.E2E_TEMPLATE_DATABASE = templateName;
  process.env.E2E_PREVIEW_ORIGIN = new URL(previewServer.resolvedUrls.local[0]).origin;

  return async () => {
    await previewServer.close();
    await runServerCommand(templateName, ['drop']);
  };
}
