import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccount } from '../../../queries/accountQueries';
import { offerKeys, storeOffer } from '../../../queries/offerQueries';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

/** Connects the PushGateway to the query cache and to the navigator. */
export function usePushMessages() {
  const { pushGateway } = usePlatform();
  const queryClient = useQueryClient();
  const { id: userId } = useAccount();
  const openNotification = useOpenNotification();
  usePushRegistration();

  const handleMessage = useEffectEvent((alert) => {
    // Any screen may show what the alert is about. A burst of alerts shares one refetch.
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    if (alert.offer) storeOffer(queryClient, alert.offer);
  });

  const handleOpen = useEffectEvent((alert) => {
    if (alert.userId !== userId) return;
    // A tapped alert can be hours old, so its record never replaces a cached one.
    if (alert.offer && !queryClient.getQueryData(offerKeys.detail(alert.offer.id))) {
      queryClient.setQueryData(offerKeys.detail(alert.offer.id), alert.offer, {
        updatedAt: Date.parse(alert.createdAt),
      });
    }
    openNotification(alert);
  });

  useEffect(() => pushGateway.onMessage((alert) => handleMessage(alert)), [pushGateway]);
  useEffect(() => pushGateway.onOpen((alert) => handleOpen(alert)), [pushGateway]);
}
