import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildErrorKeys } from '../i18n/errorKeys';

/**
 * Returns `getErrorMessage(error, values?)`, which translates an error with a `code`,
 * or a bare code such as a value of `fieldErrors`. Anything else gets a general message.
 */
export const useErrorMessage = () => {
  const { t } = useTranslation();

  return useCallback(
    (error, values) => {
      const code = typeof error === 'string' ? error : error?.code;
      return t([...buildErrorKeys(code), 'errors:unexpected'], values);
    },
    [t],
  );
};
