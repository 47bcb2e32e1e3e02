const buildPath = (path, parameterName, values) =>
  `${path}?${new URLSearchParams({ [parameterName]: JSON.stringify(values) })}`;

export const buildCreatePath = (resource, initialValues) =>
  buildPath(`/${resource}/create`, 'source', initialValues);

export const buildListPath = (resource, filter) =>
  buildPath(`/${resource}`, 'filter', filter);
