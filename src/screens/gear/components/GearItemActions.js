import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useUpdateGearItem } from '../../../queries/gearQueries';
import { confirmAction } from '../../../store/overlayStore';
import { ReturnSheet } from './ReturnSheet';

/** The footer of an item: what an admin can do with it in its current status. */
export function GearItemActions({ item }) {
  const { t } = useTranslation('gear');
  const navigation = useNavigation();
  const [isReturning, setIsReturning] = useState(false);
  const update = useUpdateGearItem(item.id, {
    successMessage: ({ status }) => t(status === 'retired' ? 'item.retired' : 'item.restored'),
  });

  const issueItem = () =>
    navigation.navigate(SCREENS.GEAR_ISSUE, { companyId: item.companyId, gearItemIds: [item.id] });

  async function retireItem() {
    const isConfirmed = await confirmAction({
      title: t('item.retireTitle', { name: item.name }),
      message: item.holder
        ? t('item.retireIssuedMessage', { holder: item.holder.displayName })
        : t('item.retireMessage'),
      confirmLabel: t('item.retire'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate({ retired: true });
  }

  if (item.status === 'retired') {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('item.restore')}
        isLoading={update.isPending}
        onPress={() => update.mutate({ retired: false })}
      />
    );
  }
  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        flex={2}
        label={t('item.retire')}
        isLoading={update.isPending}
        onPress={retireItem}
      />
      {item.status === 'in_stock' ? (
        <Button flex={3} icon="arrow-redo-outline" label={t('item.issue')} onPress={issueItem} />
      ) : (
        <Button
          flex={3}
          icon="arrow-undo-outline"
          label={t('item.return')}
          onPress={() => setIsReturning(true)}
        />
      )}
      {isReturning ? <ReturnSheet item={item} onClose={() => setIsReturning(false)} /> : null}
    </Row>
  );
}
