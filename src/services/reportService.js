/** @returns {Promise<import('../api/schema').components['schemas']['ReportList']>} */
export const fetchReportPage = async (apiClient, { cursor, signal }) => {
  const response = await apiClient.get('/reports', {
    params: { cursor },
    signal,
  });
  return response.data;
};

export const downloadReportFile = (
  { files, serverUrl },
  { reportId, ...download },
) =>
  files.downloadFile({
    url: `${serverUrl}/reports/${reportId}/file`,
    contentType: 'application/pdf',
    ...download,
  });
