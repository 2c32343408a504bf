import {mergeFromFeatures} from '@navigation/features';

/** @type {Record<string, import('@navigation/features').RecordPresenter>} */
export const PRESENTERS = mergeFromFeatures('recordPresenters');
