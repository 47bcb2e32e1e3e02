import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { test as setup } from '@playwright/test';

setup('build the back office', () =>
  promisify(execFile)('npm', ['run', 'build', '--prefix', 'server']),
);
