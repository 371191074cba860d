import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Browser } from 'playwright-core';
import sirv from 'sirv';

import { launchChromium } from './launchChromium';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export interface Preview {
  url: string;
  browser: Browser;
  stop(): Promise<void>;
}

/** Exports the dev entry point, serves it on the loopback interface and starts Chromium. */
export async function startPreview(): Promise<Preview> {
  // Expo only exports into its project, and concurrent runs each need their own directory.
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev', '.expo', `preview-${process.pid}`);
  await promisify(execFile)(
    'npm',
    ['run', 'build:preview', '--', '--output-dir', outputDirectory, '--no-minify'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createServer(sirv(outputDirectory, { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    browser,
    async stop() {
      await browser.close();
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
