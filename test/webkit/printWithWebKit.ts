import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Debian's `python3-gi` is installed for the system interpreter only. */
const PYTHON_PATH = '/usr/bin/python3';

export async function printWithWebKit({ html, width, height }) {
  const directory = await mkdtemp(join(tmpdir(), 'sitemethod-webkit-'));
  const [htmlPath, pdfPath] = [join(directory, 'input.html'), join(directory, 'output.pdf')];
  try {
    await writeFile(htmlPath, html);
    const command = [PYTHON_PATH, join(__dirname, 'print_html.py'), htmlPath, pdfPath, String(width), String(height)];
    const env = { ...process.env, GTK_PRINT_BACKENDS: 'file', LC_ALL: 'C.UTF-8', NO_AT_BRIDGE: '1' };
    await promisify(execFile)('xvfb-run', ['--auto-servernum', ...command], { env });
    return await readFile(pdfPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
