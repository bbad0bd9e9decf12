import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { listUnmetRequirements } from '../opportunityState';

const getOpeningNoun = (kind) => (kind === 'job' ? 'job' : 'seats');

/** Returns the phrases that cards and screens share. */
export function useOpportunityText() {
  const { t } = useTranslation('opportunities');
  const { formatCertificationCode, formatPay } = useFormat();

  /** The pay, or the lowest one when the positions differ. Null without any pay. */
  function describePay({ pay, positions }) {
    const rates = (
      positions.length > 0 ? positions.map((position) => position.pay ?? pay) : [pay]
    ).filter(Boolean);
    if (rates.length === 0) return null;

    const [lowestRate] = rates.sort((first, second) => first.amount - second.amount);
    const isUniform = new Set(rates.map(formatPay)).size === 1;
    return isUniform ? formatPay(lowestRate) : t('payFrom', { pay: formatPay(lowestRate) });
  }

  return {
    describePay,
    describeOpenings: ({ kind, openingCount }) =>
      t(`openings.${getOpeningNoun(kind)}`, { count: openingCount }),
    describeProgress: ({ kind, openingCount, positionsNeeded }) =>
      t(`openings.${getOpeningNoun(kind)}Progress`, {
        filledCount: positionsNeeded - openingCount,
        total: positionsNeeded,
      }),
    /** For example ['CRWB or FFT1', 'Red card']. */
    listMissingNames: (qualification, positions) =>
      listUnmetRequirements(qualification, positions).map((names) =>
        names.map(formatCertificationCode).join(t('qualification.or')),
      ),
  };
}
