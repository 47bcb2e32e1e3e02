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

// Merged with a colleague's edit, an amount must not take another currency.
const MONEY_FIELDS = ['goalMinor', 'amountMinor', 'currency'];

function pickChangedFields(data, previousData) {
  const hasChanged = field =>
    JSON.stringify(data[field]) !== JSON.stringify(previousData?.[field]);
  const linkedFields = MONEY_FIELDS.some(hasChanged) ? MONEY_FIELDS : [];
  return Object.fromEntries(
    Object.entries(data).filter(
      ([field]) => hasChanged(field) || linkedFields.includes(field),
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
