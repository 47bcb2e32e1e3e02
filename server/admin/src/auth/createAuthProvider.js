import { requestApi } from '../api/requestApi.js';
import { setSessionExpired } from './sessionExpiry.js';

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
        await requestApi('auth/logout', { method: 'POST' }).catch(error => {
          if (error.status !== 401) {
            throw error;
          }
        });
        identity = null;
        setSessionExpired(false);
      }
    },
    async checkAuth() {
      await getIdentity().catch(error => {
        // `message: false` sends a visitor to the sign-in page without a notification.
        throw error.status === 401 ? { message: false } : error;
      });
    },
    // Rejecting would leave the page and lose its unsaved form.
    async checkError(error) {
      if (error?.status === 401 && identity) {
        setSessionExpired(true);
      }
    },
    async canAccess({ resource }) {
      const { role } = await getIdentity();
      return role === 'admin' || !adminOnlyNames.includes(resource);
    },
  };
}
