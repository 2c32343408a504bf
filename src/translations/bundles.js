import administration from './administration';
import approval from './approval';
import auth from './auth';
import certificates from './certificates';
import checklists from './checklists';
import chemicals from './chemicals';
import common from './common';
import deviations from './deviations';
import hazardCodes from './hazardCodes';
import home from './home';
import inspection from './inspection';
import machines from './machines';
import media from './media';
import notifications from './notifications';
import payroll from './payroll';
import privacy from './privacy';
import projects from './projects';
import recovery from './recovery';
import safetyForms from './safetyForms';
import settings from './settings';
import sites from './sites';
import starterTemplates from './starterTemplates';
import sync from './sync';
import time from './time';
import trips from './trips';

/** Each feature's texts, by language. */
export const TRANSLATION_BUNDLES = [
  administration,
  approval,
  auth,
  certificates,
  checklists,
  chemicals,
  common,
  deviations,
  hazardCodes,
  home,
  inspection,
  machines,
  media,
  notifications,
  payroll,
  privacy,
  projects,
  recovery,
  safetyForms,
  settings,
  sites,
  starterTemplates,
  sync,
  time,
  trips,
];
