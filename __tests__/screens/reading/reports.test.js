import { Buffer } from 'node:buffer';
import { createServer } from 'node:http';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listenOnLoopback } from '../../support/listenOnLoopback';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  buildPage,
  buildResponse,
  createDeferredResponse,
  startStubServer,
} from '../../support/startStubServer';
import { pressButton } from '../../support/steps';

const REPORT = {
  id: 'r1',
  title: 'Rapport d’activité',
  periodLabel: '2026',
  fileId: 'file-1',
  sizeBytes: 2_400_000,
};
const FILE_ROUTE = 'GET /reports/r1/file';
const FILE_NAME = 'reports/r1/Rapport-d-activite.pdf';
const FAILURE_TEXT = 'Download failed. Tap to try again.';

const buildPdfResponse = text =>
  buildResponse(200, text, { 'Content-Type': 'application/pdf' });
const pressReport = async () => {
  fireEvent.press(await screen.findByText(REPORT.title));
};
const readSavedFile = app =>
  app.adapters.files.blobsByFileName.get(FILE_NAME)?.text();

const openReports = async (fileResponse = buildPdfResponse('first')) => {
  const server = await startStubServer({
    'GET /reports': buildPage([REPORT]),
    [FILE_ROUTE]: fileResponse,
  });
  const app = await renderApp({ server, initialUrl: 'yiriwa://reports' });
  return { server, app };
};

const openDownloadedReports = async () => {
  const context = await openReports();
  await pressReport();
  await screen.findByText('Available offline');
  return context;
};

const replaceReport = async ({ server, app }, fileResponse) => {
  server.setRoutes({
    'GET /reports': buildPage([{ ...REPORT, fileId: 'file-2' }]),
    [FILE_ROUTE]: fileResponse,
  });
  await app.relaunch({ initialUrl: 'yiriwa://reports' });
  await screen.findByText('New version');
};

/** Starts a download that receives 40% of its body; the test decides what follows. */
const startPartialDownload = async () => {
  let fileResponse;
  const server = await listenOnLoopback(
    createServer((request, response) => {
      if (request.url.endsWith('/file')) {
        fileResponse = response.writeHead(200, {
          'Content-Type': 'application/pdf',
          'Content-Length': 100,
        });
        response.write(Buffer.alloc(40));
      } else if (request.url === '/reports') {
        response.end(JSON.stringify(buildPage([REPORT])));
      } else {
        response.writeHead(404).end(JSON.stringify({ code: 'not_found' }));
      }
    }),
  );
  const app = await renderApp({ server, initialUrl: 'yiriwa://reports' });
  await pressReport();
  await screen.findByRole('progressbar', { value: { now: 40 } });
  return { app, fileResponse };
};

test('a row shows the period and the size', async () => {
  await openReports();
  expect(await screen.findByText(/^2026 · 2\.4\sMB$/)).toBeOnTheScreen();
});

test('a tap downloads once and opens the system viewer each time', async () => {
  const { server, app } = await openDownloadedReports();
  await pressReport();

  await waitFor(() =>
    expect(app.adapters.documentViewer.openedFileNames).toEqual([
      FILE_NAME,
      FILE_NAME,
    ]),
  );
  expect(server.getRequests(FILE_ROUTE)).toHaveLength(1);
});

test('cancelling leaves no file and no error', async () => {
  const { app } = await startPartialDownload();
  await pressButton(/^Cancel the download/);

  await screen.findByRole('button', { name: /^Download / });
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  expect(readSavedFile(app)).toBeUndefined();
});

test('a download that stops at 40% leaves no file', async () => {
  const { app, fileResponse } = await startPartialDownload();
  fileResponse.destroy();

  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(readSavedFile(app)).toBeUndefined();
});

test('a failed download can be retried', async () => {
  const { server } = await openReports(
    buildErrorResponse(500, 'internal_error'),
  );
  await pressReport();
  await screen.findByText(FAILURE_TEXT);

  server.setRoutes({ [FILE_ROUTE]: buildPdfResponse('first') });
  await pressButton(/^Try downloading/);

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
});

test('a download that ends after leaving the screen is saved without opening', async () => {
  const fileResponse = createDeferredResponse();
  const { app } = await openReports(fileResponse);
  await pressReport();
  await pressButton('Back');

  await act(async () => fileResponse.resolve(buildPdfResponse('first')));
  await app.navigate('Reports');

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  expect(app.adapters.documentViewer.openedFileNames).toEqual([]);
});

test('a replaced file is downloaded again', async () => {
  const context = await openDownloadedReports();
  await replaceReport(context, buildPdfResponse('second'));
  await pressReport();

  await screen.findByText('Available offline');
  expect(await readSavedFile(context.app)).toBe('second');
});

test.each([
  ['404', buildErrorResponse(404, 'not_found')],
  ['HTML', buildResponse(200, '<html>', { 'Content-Type': 'text/html' })],
])(
  'the earlier copy stays readable when its replacement gets %s',
  async (_, fileResponse) => {
    const context = await openDownloadedReports();
    await replaceReport(context, fileResponse);
    await pressReport();
    await screen.findByText(FAILURE_TEXT);

    await pressButton(/^Options for/);
    await pressButton('Open the earlier version');

    await waitFor(() =>
      expect(context.app.adapters.documentViewer.openedFileNames).toHaveLength(
        2,
      ),
    );
    expect(await readSavedFile(context.app)).toBe('first');
  },
);

test('a downloaded report can be removed', async () => {
  const { app } = await openDownloadedReports();
  await pressButton(/^Options for/);
  await pressButton('Remove from this phone');

  await screen.findByText('Report removed from your phone');
  expect(screen.queryByText('Available offline')).toBeNull();
  expect(readSavedFile(app)).toBeUndefined();
});

test('a report whose file has disappeared is no longer marked', async () => {
  const { app } = await openDownloadedReports();
  app.adapters.files.blobsByFileName.clear();
  await app.relaunch({ initialUrl: 'yiriwa://reports' });

  expect(
    await screen.findByRole('button', { name: /^Download / }),
  ).toBeOnTheScreen();
});

test('offline, a report that is not downloaded says why', async () => {
  const { app } = await openReports();
  await screen.findByText(REPORT.title);
  await app.setAirplaneMode(true);
  await screen.findByText('Offline');
  await pressReport();

  expect(
    await screen.findByText('Connect to the internet to download this report.'),
  ).toBeOnTheScreen();
});

test('offline, a downloaded report is listed even if the list was never cached', async () => {
  const { app } = await openDownloadedReports();
  const { items } = app.adapters.storage;
  const deleteListCache = () =>
    items.delete([...items.keys()].find(key => key.includes('"reports"')));
  await app.setAirplaneMode(true);
  await app.relaunch({
    initialUrl: 'yiriwa://reports',
    whileClosed: deleteListCache,
  });

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  expect(screen.getByText(REPORT.title)).toBeOnTheScreen();
});

test('a downloaded report that staff withdraw is listed apart until it is removed', async () => {
  const { server, app } = await openDownloadedReports();
  server.setRoutes({ 'GET /reports': buildPage([]) });
  await app.relaunch({ initialUrl: 'yiriwa://reports' });
  await screen.findByText('Saved on this phone');

  await pressButton(/^Options for/);
  await pressButton('Remove from this phone');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

describe('on a phone without a viewer', () => {
  const openInAppViewer = async app => {
    app.adapters.documentViewer.hasPdfViewer = false;
    await app.relaunch({ initialUrl: 'yiriwa://reports' });
    await pressReport();
    return screen.findByTestId('pdf-view');
  };

  test('the in-app viewer finds the file after the documents directory has moved', async () => {
    const { app } = await openDownloadedReports();
    app.adapters.files.documentsDirectory = '/moved';

    expect(await openInAppViewer(app)).toHaveTextContent(
      `file:///moved/${FILE_NAME}`,
    );
  });

  test('a damaged file shows an error', async () => {
    const { app } = await openDownloadedReports();
    fireEvent(await openInAppViewer(app), 'error');

    expect(
      screen.getByText('This document could not be displayed'),
    ).toBeOnTheScreen();
  });
});
