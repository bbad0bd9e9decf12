import { assignments } from './resources/assignments';
import { auth } from './resources/auth';
import { callouts } from './resources/callouts';
import { common } from './resources/common';
import { company } from './resources/company';
import { feed } from './resources/feed';
import { gear } from './resources/gear';
import { invites } from './resources/invites';
import { location } from './resources/location';
import { media } from './resources/media';
import { notifications } from './resources/notifications';
import { offers } from './resources/offers';
import { opportunities } from './resources/opportunities';
import { profile } from './resources/profile';
import { readiness } from './resources/readiness';
import { rosters } from './resources/rosters';
import { settings } from './resources/settings';

/** One `{ en, es }` namespace per feature. */
export const NAMESPACES = {
  assignments,
  auth,
  callouts,
  common,
  company,
  feed,
  gear,
  invites,
  location,
  media,
  notifications,
  offers,
  opportunities,
  profile,
  readiness,
  rosters,
  settings,
};
