import { getIn, setIn } from 'formik';

/**
 * Builds Formik's validate function from a zod/v3 schema whose messages are
 * snake_case error codes. Each field reports its first issue.
 */
export const createFormValidator = schema => values => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduce((errors, { path, message }) => {
    const fieldName = path.join('.');
    return getIn(errors, fieldName)
      ? errors
      : setIn(errors, fieldName, message);
  }, {});
};
