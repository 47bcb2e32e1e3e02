import { z } from 'zod/v3';

import { countCodePoints } from '../utils/countCodePoints';
import { useConfig } from './useConfig';

const CITY_MAX_LENGTH = 100;
const MAILED_CODE_PATTERN = /^\s*(\d\s*){8}$/;
// The server has the last word; this only catches typing mistakes.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** The zod schema of each account field. Until `/config` has loaded, the server alone checks its limits. */
export const useAccountRules = () => {
  const { nameMaxLength = Infinity, passwordMinLength = 0 } =
    useConfig().data?.limits ?? {};
  const requiredText = z.string().trim().min(1, 'required');
  const password = z.string().min(1, 'required');

  return {
    email: requiredText.regex(EMAIL_PATTERN, 'invalid_email'),
    fullName: requiredText.refine(
      name => countCodePoints(name) <= nameMaxLength,
      'too_long',
    ),
    password,
    newPassword: password.refine(
      text => [...text].length >= passwordMinLength,
      'password_too_short',
    ),
    code: requiredText.regex(MAILED_CODE_PATTERN, 'incomplete_code'),
    phone: z.string(),
    city: z.string().max(CITY_MAX_LENGTH, 'too_long'),
  };
};
