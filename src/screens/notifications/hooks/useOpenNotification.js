import { StackActions, useNavigation } from '@react-navigation/native';
import { TABS } from '../../../constants/screens';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { canOpenScreen, getRole } from '../../../navigation/screenTable';
import { useAccount } from '../../../queries/accountQueries';
import { useMarkNotificationRead } from '../../../queries/notificationQueries';
import { setPreferences } from '../../../store/preferenceStore';
import { showErrorToast } from '../../../utils/showErrorToast';
import { NOTIFICATION_TARGETS } from '../notificationTargets';

/** Returns a function that marks a notification as read and opens its target in its context. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const role = getRole(useAccount());
  const markRead = useMarkNotificationRead();

  return function openNotification({ id, read, targetType, targetId, companyId }) {
    if (!read) markRead.mutate(id);

    if (targetType === 'rosters') {
      setPreferences({ activeCompanyId: companyId });
      openTab(TABS.ROSTERS);
      return;
    }
    const { screen, idParam } = NOTIFICATION_TARGETS[targetType];
    if (!canOpenScreen(role, screen)) {
      showErrorToast({ code: 'forbidden' });
      return;
    }
    if (companyId) setPreferences({ activeCompanyId: companyId });
    navigation.dispatch(StackActions.push(screen, idParam ? { [idParam]: targetId } : {}));
  };
}
