import { requestApi } from '../api/requestApi.js';

/** `adminOnlyNames` lists the resource names and route paths that editors cannot open. */
export function createAuthProvider(adminOnlyNames) {
  let identity = null;

  async function getIdentity() {
    identity ??= await requestApi('auth/me');
    return identity;
  }

  return {
    getIdentity,
    async login(credentials) {
      identity = await requestApi('auth/login', {
        method: 'POST',
        body: credentials,
      });
    },
    async logout() {
      if (identity) {
        await requestApi('auth/logout', { method: 'POST' });
        identity = null;
      }
    },
    async checkAuth() {
      await getIdentity().catch(error => {
        // `message: false` sends a visitor to the sign-in page without a notification.
        throw error.status === 401 ? { message: false } : error;
      });
    },
    async checkError(error) {
      if (error?.status === 401) {
        identity = null;
        throw error;
      }
    },
    async canAccess({ resource }) {
      const { role } = await getIdentity();
      return role === 'admin' || !adminOnlyNames.includes(resource);
    },
  };
}
