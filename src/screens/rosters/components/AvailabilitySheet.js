import { useTranslation } from 'react-i18next';
import { Button, Column, DateRangeSheet, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useSetAvailability } from '../../../queries/availabilityQueries';
import { getToday } from '../../../utils/dates';

export function AvailabilitySheet({ initialRange, maximumDate, onClose }) {
  const { t } = useTranslation('rosters');
  const { formatDate } = useFormat();
  const save = useSetAvailability({ successMessage: t('calendar.saved'), onSuccess: onClose });

  function renderFooter(range) {
    const isTooLate = range?.lastDate > maximumDate;
    const getButtonProps = (state) => ({
      label: state ? t(`availability.${state}`) : t('calendar.clearDates'),
      variant: state === 'available' ? 'primary' : 'secondary',
      isCompact: true,
      flex: 1,
      isDisabled: !range || isTooLate,
      isLoading: save.isPending && save.variables.state === state,
      onPress: () => save.mutate({ ...range, state }),
    });

    return (
      <Column gap="sm">
        {isTooLate ? (
          <Text variant="secondary" color="danger">
            {t('calendar.tooLate', { date: formatDate(maximumDate) })}
          </Text>
        ) : null}
        <Row align="stretch">
          <Button {...getButtonProps('available')} />
          <Button {...getButtonProps('tentative')} />
        </Row>
        <Row align="stretch">
          <Button {...getButtonProps('unavailable')} />
          <Button {...getButtonProps(null)} />
        </Row>
      </Column>
    );
  }

  return (
    <DateRangeSheet
      title={t('calendar.sheetTitle')}
      value={initialRange}
      minimumDate={getToday()}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
}
