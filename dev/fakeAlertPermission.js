/** Starts as a new install does. `request` grants it, unless `block` was called. */
export function createFakeAlertPermission() {
  let permission = { isGranted: false, canAskAgain: true };

  return {
    get: async () => permission,
    request: async () => {
      permission = { ...permission, isGranted: permission.canAskAgain };
      return permission;
    },
    block: () => {
      permission = { isGranted: false, canAskAgain: false };
    },
  };
}
