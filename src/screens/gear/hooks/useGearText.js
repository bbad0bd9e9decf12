import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';

export function useGearText() {
  const { t } = useTranslation('gear');
  const { formatDateRange } = useFormat();

  return {
    /** 'FS-1101 · Good' */
    describeItem: ({ serial, condition }) => joinDetails(serial, t(`conditions.${condition}`)),
    /** 'Due Aug 23', or null without a due date. */
    describeDueDate: ({ dueBack }) =>
      dueBack && t('due', { date: formatDateRange(dueBack, dueBack) }),
  };
}
