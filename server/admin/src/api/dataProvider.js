import { requestApi } from './requestApi.js';

// react-admin asks for page numbers, in order. Each response supplies the
// cursor of the page that follows it.
const cursorByPageKey = new Map();

async function getList(resource, { filter, pagination: { page, perPage } }) {
  const getPageKey = pageNumber =>
    JSON.stringify([resource, filter, perPage, pageNumber]);
  const { items, nextCursor, ...meta } = await requestApi(resource, {
    query: {
      ...filter,
      limit: perPage,
      cursor: cursorByPageKey.get(getPageKey(page)),
    },
  });
  cursorByPageKey.set(getPageKey(page + 1), nextCursor);
  return {
    data: items,
    meta,
    pageInfo: { hasPreviousPage: page > 1, hasNextPage: Boolean(nextCursor) },
  };
}

function pickChangedFields(data, previousData) {
  return Object.fromEntries(
    Object.entries(data).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(previousData?.[field]),
    ),
  );
}

async function requestData(path, options) {
  return { data: await requestApi(path, options) };
}

export const dataProvider = {
  getList,
  getOne: (resource, { id }) => requestData(`${resource}/${id}`),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map(id => requestApi(`${resource}/${id}`))),
  }),
  create: (resource, { data }) =>
    requestData(resource, { method: 'POST', body: data }),
  update: (resource, { id, data, previousData }) =>
    requestData(`${resource}/${id}`, {
      method: 'PATCH',
      body: { ...pickChangedFields(data, previousData), version: data.version },
    }),
  async delete(resource, { id }) {
    await requestApi(`${resource}/${id}`, { method: 'DELETE' });
    return { data: { id } };
  },
};
