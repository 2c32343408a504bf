import auth from './auth';
import common from './common';
import home from './home';
import media from './media';
import settings from './settings';
import sync from './sync';
import time from './time';

/** Each feature's texts, by language. */
export const TRANSLATION_BUNDLES = [
  auth,
  common,
  home,
  media,
  settings,
  sync,
  time,
];
