export function serializeReport(config, row) {
  const { id, title, periodLabel, fileId, sizeBytes, publishedAt } = row;
  return {
    id,
    title,
    periodLabel,
    fileId,
    fileUrl: `${config.publicUrl}/reports/${id}/file`,
    sizeBytes,
    publishedAt,
  };
}
