import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePushMessages } from '../screens/notifications/hooks/usePushMessages';
import { useAssignmentPrefetch } from '../screens/assignments/hooks/useAssignmentPrefetch';
import { setPendingLink, useLinkStore } from '../store/linkStore';
import { resolveLink } from './resolveLink';
import { canOpenScreen } from './screenTable';

function usePendingLink(role) {
  const navigation = useNavigation();
  const pendingLink = useLinkStore((state) => state.pendingLink);

  useEffect(() => {
    if (!pendingLink) return;
    setPendingLink(null);
    const route = resolveLink(pendingLink);
    if (route && canOpenScreen(role, route.name)) {
      navigation.dispatch(StackActions.push(route.name, route.params ?? {}));
    }
  }, [navigation, pendingLink, role]);
}

/** Runs for as long as the tabs are mounted. */
export function SignedInEffects({ role }) {
  usePendingLink(role);
  usePushMessages();
  useAssignmentPrefetch();
  return null;
}
