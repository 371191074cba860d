import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './runExpo';

interface Lockfile {
  packages: Record<string, { dev?: boolean }>;
}

/** Returns each production dependency, direct or transitive, that has Android or iOS code. */
export function listNativePackageDirectories(): string[] {
  const lockfilePath = path.join(PROJECT_ROOT, 'package-lock.json');
  const { packages } = JSON.parse(readFileSync(lockfilePath, 'utf8')) as Lockfile;
  return Object.entries(packages)
    .filter(([packagePath, { dev }]) => packagePath !== '' && !dev)
    .map(([packagePath]) => path.join(PROJECT_ROOT, packagePath))
    .filter((directory) =>
      ['android', 'ios', 'apple'].some((name) => existsSync(path.join(directory, name))),
    );
}
