// CommonJS, because the release build also runs this module in Node without Babel.

// React Native's URL class does not validate its input.
const HTTPS_URL_PATTERN =
  /^https:\/\/[a-z\d][a-z\d.-]*(:\d{1,5})?(\/[\w.~-]+)*\/?$/i;

/** Returns the release server's address without a trailing slash. */
const parseServerUrl = serverUrl => {
  if (!HTTPS_URL_PATTERN.test(serverUrl)) {
    throw new Error(
      `serverUrl in app.json must be an https address such as "https://api.example.org", received ${JSON.stringify(serverUrl)}`,
    );
  }
  return serverUrl.replace(/\/$/, '');
};

module.exports = { parseServerUrl };
