export const siteIndexes = {};
