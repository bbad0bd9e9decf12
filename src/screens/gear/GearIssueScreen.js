import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  DateField,
  EmptyState,
  FormField,
  getVisibleData,
  QueryList,
  Screen,
  SearchField,
  SectionHeader,
  SelectableRow,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useCompanyGear, useGearItem, useIssueGear } from '../../queries/gearQueries';
import { getToday } from '../../utils/dates';
import { getRequiredRules } from '../../utils/fieldRules';
import { GearTile } from './components/GearTile';
import { MemberField } from './components/MemberField';
import { useGearText } from './hooks/useGearText';

function StockRow({ item, ...rowProps }) {
  const { describeItem } = useGearText();
  return (
    <SelectableRow
      leading={<GearTile condition={item.condition} />}
      title={item.name}
      subtitle={describeItem(item)}
      {...rowProps}
    />
  );
}

/** An item that the screen was opened with, which the loaded pages may not hold. */
function InitialItemRow({ gearItemId, ...rowProps }) {
  const item = getVisibleData(useGearItem(gearItemId));
  return item ? <StockRow item={item} {...rowProps} /> : null;
}

export function GearIssueScreen({ navigation, route }) {
  const { companyId, userId, gearItemIds: initialIds = [] } = route.params;
  const { t } = useTranslation('gear');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useCompanyGear(companyId, { filter: 'in_stock', search });

  const form = useForm({
    defaultValues: { member: userId ? { userId } : null, dueBack: null, gearItemIds: initialIds },
  });
  const { control } = form;
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control,
    name: 'gearItemIds',
  }).field;
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty);
  const deselectItems = (ids) => setSelectedIds(selectedIds.filter((id) => !ids.includes(id)));

  const issue = useIssueGear(companyId, {
    successMessage: ({ items }) => t('issue.done', { count: items.length }),
    onSuccess: () => closeForm(),
    onError: ({ code, params }) => {
      if (code === 'gear_not_in_stock') deselectItems(params.gearItemIds);
    },
  });
  const submitIssue = form.handleSubmit(({ member, ...values }) =>
    issue.mutate({ ...values, userId: member.userId }),
  );

  function renderItem(item) {
    const isSelected = selectedIds.includes(item.id);
    const rowProps = {
      isSelected,
      onPress: () =>
        isSelected ? deselectItems([item.id]) : setSelectedIds([...selectedIds, item.id]),
    };
    return initialIds.includes(item.id) ? (
      <InitialItemRow gearItemId={item.id} {...rowProps} />
    ) : (
      <StockRow item={item} {...rowProps} />
    );
  }

  const stockItems = getVisibleData(query)?.items ?? [];
  const items = [
    ...initialIds.map((id) => ({ id })),
    ...stockItems.filter(({ id }) => !initialIds.includes(id)),
  ];
  const header = (
    <>
      <FormField
        control={control}
        name="member"
        input={MemberField}
        companyId={companyId}
        label={t('fields.holder')}
        rules={getRequiredRules()}
      />
      <FormField
        control={control}
        name="dueBack"
        input={DateField}
        label={t('fields.dueBack')}
        isOptional
        placeholder={t('noDueDate')}
        minimumDate={getToday()}
      />
      <Column gap="none">
        <SectionHeader icon="cube-outline" title={t('issue.items')} />
        <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
      </Column>
    </>
  );
  const emptyState = search ? (
    <EmptyState
      isCompact
      icon="search"
      title={t('list.noMatchesTitle')}
      message={t('list.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      isCompact
      icon="cube"
      title={t('issue.noStockTitle')}
      message={t('issue.noStockMessage')}
      actions={[
        {
          icon: 'add',
          label: t('list.add'),
          variant: 'secondary',
          onPress: () => navigation.navigate(SCREENS.GEAR_EDIT, { companyId }),
        },
      ]}
    />
  );
  const count = selectedIds.length;

  return (
    <Screen
      title={t('issue.title')}
      query={query}
      footer={
        <Button
          label={count > 0 ? t('issue.submit', { count }) : t('issue.chooseItems')}
          isDisabled={count === 0}
          isLoading={issue.isPending}
          onPress={submitIssue}
        />
      }
    >
      <QueryList
        query={query}
        header={header}
        items={items}
        renderItem={renderItem}
        empty={emptyState}
      />
    </Screen>
  );
}
