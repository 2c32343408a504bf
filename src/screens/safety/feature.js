/** @type {import('@navigation/features').Feature} */
export const safetyFeature = {};
