import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CONFIG_FILE = join(__dirname, '../../dev/vite.config.mts');

/** Serves a bundle, which loads much faster in each new browser context than the dev server's separate modules. */
export async function startPreviewServer(): Promise<{ url: string; close: () => Promise<void> }> {
  // React reports its warnings only in a development build.
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'sitemethod-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    mode: 'development',
    logLevel: 'error',
    build: { outDir, minify: false, reportCompressedSize: false },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');

  return {
    url,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
