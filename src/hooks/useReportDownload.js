import { noop } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { downloadReportFile } from '../services/reportService';
import { reportDownloadsStore } from '../stores/reportDownloadsStore';
import { useAdapters } from './useAdapters';
import { usePersistedStoreApi } from './usePersistedStore';

// Each change of the store is a write to storage.
const PROGRESS_STEP_PERCENT = 5;

const getDirectoryName = reportId => `reports/${reportId}`;

// System viewers show the file's name as their title.
const buildFileName = ({ id, title }) => {
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/\w+/g) ?? ['report'];
  return `${getDirectoryName(id)}/${words.join('-').slice(0, 80)}.pdf`;
};

const getStatus = ({ report, savedCopy, attempt }) => {
  if (attempt) {
    return attempt.hasFailed ? 'failed' : 'downloading';
  }
  if (!savedCopy) {
    return 'remote';
  }
  return savedCopy.report.fileId === report.fileId ? 'saved' : 'outdated';
};

/** The phone's copy of `report`. `status` is remote, downloading, failed, saved or outdated. */
export const useReportDownload = report => {
  const adapters = useAdapters();
  const { files } = adapters;
  const reportId = report.id;
  const store = usePersistedStoreApi(reportDownloadsStore);
  const savedCopy = useStore(store, state => state.savedCopies[reportId]);
  const attempt = useStore(store, state => state.attempts[reportId]);
  const { setSavedCopy, setAttempt } = store.getState();

  // A restored backup brings back the store but not the files.
  const forgetMissingFile = useCallback(async () => {
    if (savedCopy && !(await files.hasFile(savedCopy.fileName))) {
      await setSavedCopy(reportId, null);
    }
  }, [files, reportId, savedCopy, setSavedCopy]);

  useEffect(() => {
    forgetMissingFile().catch(noop);
  }, [forgetMissingFile]);

  /** Resolves with the file's name, or with null after a failure, a cancellation or a duplicate call. */
  const downloadReport = async () => {
    if (store.getState().attempts[reportId]?.controller) {
      return null;
    }
    const fileName = savedCopy?.fileName ?? buildFileName(report);
    const controller = new AbortController();
    let percent = 0;
    const onProgress = fraction => {
      if (fraction * 100 >= percent + PROGRESS_STEP_PERCENT) {
        percent = Math.floor(fraction * 100);
        setAttempt(reportId, { controller, percent });
      }
    };

    setAttempt(reportId, { controller, percent });
    try {
      await downloadReportFile(adapters, {
        reportId,
        fileName,
        onProgress,
        signal: controller.signal,
      });
    } catch {
      setAttempt(
        reportId,
        controller.signal.aborted ? null : { hasFailed: true },
      );
      return null;
    }
    setSavedCopy(reportId, { fileName, report });
    setAttempt(reportId, null);
    return fileName;
  };

  const removeCopy = async () => {
    await files.deleteDirectory(getDirectoryName(reportId));
    setAttempt(reportId, null);
    await setSavedCopy(reportId, null);
  };

  return {
    status: getStatus({ report, savedCopy, attempt }),
    percent: attempt?.percent,
    savedFileName: savedCopy?.fileName,
    downloadReport,
    cancelDownload: () => attempt.controller.abort(),
    removeCopy,
  };
};
