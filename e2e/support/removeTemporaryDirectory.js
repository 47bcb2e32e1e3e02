import { rm } from 'node:fs/promises';

export default () =>
  rm(process.env.E2E_TEMPORARY_DIRECTORY, { recursive: true, force: true });
