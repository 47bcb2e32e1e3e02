import { cp } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import {
  createTemporaryDatabase,
  createTemporaryDirectory,
  runProgram,
  SERVER_DIRECTORY,
} from './support/commands.js';
import { expectCleanExit, startInstance } from './support/deployment.js';

// Beside admin/dist, as docs/operations.md lists them.
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'openapi.yaml',
  'migrations',
  'public',
  'src',
];
const ADMIN = { email: 'admin@example.org', password: 'correct horse battery' };

async function buildRelease() {
  const cwd = await createTemporaryDirectory();
  for (const name of RELEASE_PATHS) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(cwd, name), {
      recursive: true,
    });
  }
  await Promise.all([
    runProgram([
      'npm',
      'run',
      'build',
      '--',
      '--outDir',
      path.join(cwd, 'admin/dist'),
    ]),
    runProgram(
      [
        'npm',
        'ci',
        '--prefix',
        cwd,
        '--omit=dev',
        '--prefer-offline',
        '--no-audit',
        '--no-fund',
      ],
      { cwd },
    ),
  ]);
  return cwd;
}

async function expectPageWithAssets({ api }, pagePath) {
  const { text } = await api
    .get(pagePath)
    .expect(200)
    .expect('Content-Type', /html/);
  const assetPaths = text.match(/\/admin\/assets\/[^"]+/g);
  expect(assetPaths).toContainEqual(expect.stringMatching(/\.js$/));
  for (const assetPath of assetPaths) {
    await api.get(assetPath).expect(200);
  }
}

it('runs outside the checkout with production dependencies only, and serves the back office', async () => {
  const cwd = await buildRelease();
  const settings = {
    DATABASE_URL: await createTemporaryDatabase({ migrated: false }),
    MEDIA_DIRECTORY: path.join(cwd, 'media'),
    STAFF_TOTP_REQUIRED: 'false',
  };
  await runProgram(['npm', 'run', 'migrate'], { cwd, settings });
  await runProgram(
    [
      'npm',
      'run',
      'staff:create',
      '--',
      '--email',
      ADMIN.email,
      '--role',
      'admin',
    ],
    { cwd, settings, input: ADMIN.password },
  );

  const instance = await startInstance(settings, {
    entryPointPath: path.join(cwd, 'src/index.js'),
  });

  await expectPageWithAssets(instance, '/admin/');
  await expectPageWithAssets(instance, '/admin/card-check/');
  await instance.api.get('/web/erasure').expect(200);
  const signIn = await instance.api
    .post('/staff/auth/login')
    .send(ADMIN)
    .expect(200);
  const [cookie] = signIn.headers['set-cookie'][0].split(';');
  await instance.api.get('/staff/dashboard').set('Cookie', cookie).expect(200);
  await expectCleanExit(instance);
});
