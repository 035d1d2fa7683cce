// The roles that the administrator can give.
import { inviteRequest } from '@campus-safety/domain';
import { ROLE_LABELS } from '@/lib/labels';

export const GIVEN_ROLES = inviteRequest.shape.role.options.map(value => ({
  value,
  label: ROLE_LABELS[value].label,
}));

export const ROLES_HINT =
  'Technicians do the field work. Managers also schedule it, keep the templates and locations, and see every incident.';
