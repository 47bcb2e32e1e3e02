import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { buildFormData } from '../../api/requestApi.js';
import { useApiMutation, useRequestApi } from '../../hooks/useApi.js';

const IMPORT_PATH = 'members/import';

/** Holds the chosen file, its preview under `defaults` (`{ country, language }`), and the import. */
export function useMemberImport(defaults) {
  const request = useRequestApi();
  const [upload, setUpload] = useState(null);
  const [attachLines, setAttachLines] = useState(new Set());
  const [result, setResult] = useState(null);
  const mutation = useApiMutation(IMPORT_PATH, {
    query: defaults,
    onSuccess: setResult,
  });
  const preview = useQuery({
    queryKey: [IMPORT_PATH, upload?.selectedAt, defaults],
    queryFn: () =>
      request(IMPORT_PATH, {
        method: 'POST',
        query: { ...defaults, dryRun: true },
        body: buildFormData({ file: upload.file }),
      }),
    enabled: query => Boolean(upload) && !result && !query.state.data,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  async function selectFile(selectedFile) {
    // A copy, so that the import sends what was previewed even if the file is saved again.
    const file = new File(
      [await selectedFile.arrayBuffer()],
      selectedFile.name,
    );
    setUpload({ file, selectedAt: Date.now() });
    setAttachLines(new Set());
    setResult(null);
  }

  return {
    fileName: upload?.file.name,
    selectFile,
    preview,
    attachLines,
    setAttachLines,
    result,
    isImporting: mutation.isPending,
    startImport: () =>
      mutation.mutate(
        buildFormData({
          file: upload.file,
          attachLines: [...attachLines].join(','),
        }),
      ),
  };
}
