import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Starts the Chromium at `CHROMIUM_PATH`, or else the first one on `PATH`, headless. */
export function launchChromium(): Promise<Browser> {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`,
    );
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
