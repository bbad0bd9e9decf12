import { assignmentsScreens } from './assignments';
import { authScreens } from './auth';
import { calloutsScreens } from './callouts';
import { companyScreens } from './company';
import { feedScreens } from './feed';
import { gearScreens } from './gear';
import { invitesScreens } from './invites';
import { mediaScreens } from './media';
import { notificationsScreens } from './notifications';
import { offersScreens } from './offers';
import { opportunitiesScreens } from './opportunities';
import { profileScreens } from './profile';
import { readinessScreens } from './readiness';
import { rostersScreens } from './rosters';
import { settingsScreens } from './settings';

/** The component of each stack screen and tab, by name. */
export const SCREEN_COMPONENTS = {
  ...assignmentsScreens,
  ...authScreens,
  ...calloutsScreens,
  ...companyScreens,
  ...feedScreens,
  ...gearScreens,
  ...invitesScreens,
  ...mediaScreens,
  ...notificationsScreens,
  ...offersScreens,
  ...opportunitiesScreens,
  ...profileScreens,
  ...readinessScreens,
  ...rostersScreens,
  ...settingsScreens,
};
