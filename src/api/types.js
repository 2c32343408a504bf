/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').paths} Paths */

export {};
