import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Builds admin/dist in a child process, since Vite sets NODE_ENV, and resolves
 * with whether it succeeded. Earlier chunks stay, so that a page that is
 * already open can still load them.
 */
export async function buildBackOffice() {
  const buildProcess = spawn(
    'npm run build -- --emptyOutDir=false --logLevel error',
    {
      cwd: new URL('..', import.meta.url),
      shell: true,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [exitCode] = await once(buildProcess, 'exit');
  return exitCode === 0;
}
