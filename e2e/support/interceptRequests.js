/**
 * Each function changes what the page receives for the URLs that `isMatch`
 * accepts, and resolves with a function that undoes the change.
 */
const interceptRequests = async (page, isMatch, handleRoute) => {
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch, handleRoute);
};

/** Holds requests back; undoing it lets them continue. */
export const stallRequests = (page, isMatch) =>
  interceptRequests(page, isMatch, () => {});

export const failRequests = (page, isMatch) =>
  interceptRequests(page, isMatch, route =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Injected by the test' },
    }),
  );

export const disconnectRequests = (page, isMatch) =>
  interceptRequests(page, isMatch, route =>
    route.abort('internetdisconnected'),
  );
