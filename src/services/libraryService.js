/** @typedef {import("./schema").components["schemas"]} Schemas */

export const MAX_QUERY_LENGTH = 200;

/**
 * An empty `query` lists every topic. The request carries no credential, so that the gateway
 * cannot tie a search to a citizen.
 * @returns {Promise<Schemas["LibraryTopicList"]>}
 */
export const fetchTopics = (gateway, { query, language }) =>
  gateway.request({
    url: "/library",
    params: { q: [...query].slice(0, MAX_QUERY_LENGTH).join(""), language },
    isPublic: true,
  });
