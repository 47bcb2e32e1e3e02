/** Returns the public page of an item. `collection` is 'projects', 'news' or 'pages'. */
export function getShareUrl(config, collection, id) {
  return `${config.publicUrl}/web/${collection}/${id}`;
}
