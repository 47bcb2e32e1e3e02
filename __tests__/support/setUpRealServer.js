import { forkTestServer } from '../../server/tests/support/forkTestServer.cjs';
import { buildSession } from './createTestDevice';

/**
 * Runs the real server for the calling test file, with an empty database for each test.
 * The returned object has `url` and `runFixture` once a test runs.
 */
export const setUpRealServer = options => {
  const server = {
    /** Creates a user, and returns the `{ token, user }` that renderApp takes as `session`. */
    async createSession(userOverrides) {
      const { token, id, email, fullName } = await server.runFixture(
        'createUser',
        userOverrides,
      );
      return { ...buildSession({ id, email, fullName }), token };
    },
  };

  beforeAll(async () => Object.assign(server, await forkTestServer(options)));
  beforeEach(() => server.runFixture('resetServer'));
  afterAll(() => server.stop?.());

  return server;
};
