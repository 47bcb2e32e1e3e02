import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * Builds admin/dist in a child process, since Vite sets NODE_ENV. Earlier
 * chunks stay, so that a page that is already open can still load them.
 */
export async function buildBackOffice() {
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', '--emptyOutDir=false'],
    {
      cwd: new URL('..', import.meta.url),
    },
  );
}
