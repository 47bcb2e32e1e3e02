import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function getReportPath(config, fileId) {
  return path.join(config.mediaDirectory, 'reports', `${fileId}.pdf`);
}

export async function storeReportFile(config, bytes) {
  const fileId = randomUUID();
  const filePath = getReportPath(config, fileId);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
  return { fileId, sizeBytes: bytes.length };
}
