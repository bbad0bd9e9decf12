/** An account can be made an admin before it has a display name. */
export function getAdminName({ displayName }, t) {
  return displayName || t('admins.unnamed');
}
