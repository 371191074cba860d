import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI without a network. It rejects, with the output, on a non-zero exit code. */
export async function runExpo(args: string[], workingDirectory: string): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      // Jest sets NODE_ENV to `test`, which changes how Babel compiles the app.
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
