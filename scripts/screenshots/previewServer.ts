import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CONFIG_FILE = join(__dirname, '../../dev/vite.config.mts');

interface PreviewOptions {
  /** The directory of another `index.html` than the preview's. */
  root?: string;
  /** React reports its warnings only in a development build. */
  mode?: 'development' | 'production';
}

/** Serves a bundle, which loads much faster in each new browser context than the dev server's separate modules. */
export async function startPreviewServer({ root, mode = 'development' }: PreviewOptions = {}) {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'sitemethod-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    root,
    mode,
    define: { __DEV__: String(mode === 'development') },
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
    outputDirectory: outDir,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
