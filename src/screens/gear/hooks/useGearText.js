import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { countDaysBetween, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const MAX_DAYS_WITHOUT_YEAR = 180;

export function useGearText() {
  const { t } = useTranslation('gear');
  const { formatDate } = useFormat();

  function formatDueDate(date) {
    const isNear = Math.abs(countDaysBetween(getToday(), date)) <= MAX_DAYS_WITHOUT_YEAR;
    return formatDate(date, isNear ? 'short' : 'full');
  }

  return {
    /** 'FS-1101 · Good' */
    describeItem: ({ serial, condition }) => joinDetails(serial, t(`conditions.${condition}`)),
    /** 'Due Aug 23', or null without a due date. */
    describeDueDate: ({ dueBack }) => dueBack && t('due', { date: formatDueDate(dueBack) }),
  };
}
