import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';

import { getUserMessage } from '@/domain/errors';

import { closePrintBrowser, printWithChromium } from './chromium';
import { PRINT_PATH } from './printProtocol';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

const printRequestSchema = z.object({ html: z.string(), width: z.int().positive(), height: z.int().positive() });

/** Keeps other machines and other websites from using the developer's Chromium. */
function isFromPreview({ method, headers, socket }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

function sendText(response: ServerResponse, statusCode: number, text: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' }).end(text);
}

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (!isFromPreview(request)) return sendText(response, 403, 'Only the preview on this computer can make PDFs.');

  const printRequest = printRequestSchema.safeParse(await json(request).catch(() => null));
  if (!printRequest.success) return sendText(response, 400, z.prettifyError(printRequest.error));

  try {
    const bytes = await printWithChromium(printRequest.data);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes);
  } catch (error) {
    console.error(error);
    sendText(response, 500, getUserMessage(error));
  }
}

function addPrintRoute({ middlewares, httpServer }: ViteDevServer | PreviewServer): void {
  middlewares.use(PRINT_PATH, (request, response) => void handlePrintRequest(request, response));
  httpServer?.once('close', () => void closePrintBrowser());
}

export function createPrintPlugin(): Plugin {
  return { name: 'print', configureServer: addPrintRoute, configurePreviewServer: addPrintRoute };
}
