import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/overlayStore';

/**
 * Asks before the screen closes while `hasChanges`. Returns `closeForm(navigate?)`, which leaves
 * without asking: it goes back, or calls `navigate`.
 */
export function useUnsavedChangesPrompt(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  useEffect(() => {
    if (!hasChanges) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (isSavedRef.current) return;
      event.preventDefault();
      const shouldDiscard = await confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      });
      if (shouldDiscard) navigation.dispatch(event.data.action);
    });
  }, [hasChanges, navigation, t]);

  return function closeForm(navigate = () => navigation.goBack()) {
    isSavedRef.current = true;
    navigate();
  };
}
