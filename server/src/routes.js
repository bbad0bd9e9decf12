import { accountRoutes } from './modules/accounts/routes.js';
import { applicationRoutes } from './modules/applications/routes.js';
import { assignmentRoutes } from './modules/assignments/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { availabilityRoutes } from './modules/availability/routes.js';
import { calloutRoutes } from './modules/callouts/routes.js';
import { certificationRoutes } from './modules/certifications/routes.js';
import { companyRoutes } from './modules/companies/routes.js';
import { crewRoutes } from './modules/crews/routes.js';
import { evaluationRoutes } from './modules/evaluations/routes.js';
import { fileRoutes } from './modules/files/routes.js';
import { gearRoutes } from './modules/gear/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { joinRequestRoutes } from './modules/joinRequests/routes.js';
import { manifestRoutes } from './modules/manifests/routes.js';
import { membershipRoutes } from './modules/memberships/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { offerRoutes } from './modules/offers/routes.js';
import { opportunityRoutes } from './modules/opportunities/routes.js';
import { postRoutes } from './modules/posts/routes.js';
import { readinessRoutes } from './modules/readiness/routes.js';
import { rosterImportRoutes } from './modules/rosterImports/routes.js';
import { userRoutes } from './modules/users/routes.js';

export const routes = [
  // Express tries routes in order, so the busiest one comes first.
  ...opportunityRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...userRoutes,
  ...certificationRoutes,
  ...evaluationRoutes,
  ...fileRoutes,
  ...companyRoutes,
  ...membershipRoutes,
  ...availabilityRoutes,
  ...rosterImportRoutes,
  ...joinRequestRoutes,
  ...readinessRoutes,
  ...applicationRoutes,
  ...offerRoutes,
  ...calloutRoutes,
  ...crewRoutes,
  ...assignmentRoutes,
  ...manifestRoutes,
  ...postRoutes,
  ...gearRoutes,
  ...notificationRoutes,
];
