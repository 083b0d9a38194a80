import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import handleRequest from 'serve-handler';

import { runExpo } from '../commands/runExpo';

const CHROMIUM_FLAGS = ['--disable-quic', '--disable-background-networking', '--disable-component-update'];

/** Launches the browser that `CHROMIUM_PATH` names, or else `chromium` from PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
}

/** Builds the preview and serves it on loopback. With `PREVIEW_URL` set, it uses that server instead. */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plotsheet-preview-'));
  runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const server = http.createServer((request, response) =>
    handleRequest(request, response, { public: outputDirectory }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  function stop() {
    server.close();
    fs.rmSync(outputDirectory, { recursive: true });
  }
  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
