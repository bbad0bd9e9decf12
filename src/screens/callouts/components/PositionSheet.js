import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { buildSection } from '../../../utils/buildSection';
import { groupCandidates } from '../../offers/candidateGroups';
import { CandidateRow } from '../../offers/components/CandidateRow';
import { MemberSheet } from './MemberSheet';

/** Every member for one position of the proposal: the eligible ones in the server's order. */
export function PositionSheet({ query, position, positionByUserId, onChange, onClose }) {
  const { t } = useTranslation(['callouts', 'offers']);
  const { formatCertification } = useFormat();
  const [searchText, setSearchText] = useState('');
  const { code, count, coveredCount, qualifiedUserIds } = position;

  const { eligible, ineligible } = groupCandidates(query.data.candidates, code, searchText);
  const rankByUserId = new Map(qualifiedUserIds.map((userId, rank) => [userId, rank]));
  eligible.sort(
    (first, second) => rankByUserId.get(first.userId) - rankByUserId.get(second.userId),
  );
  const items = [
    ...buildSection(
      'eligible',
      { icon: 'checkmark-done', title: t('offers:selection.eligible', { count: eligible.length }) },
      eligible,
    ),
    ...buildSection(
      'ineligible',
      {
        icon: 'remove-circle-outline',
        title: t('offers:selection.ineligible', { count: ineligible.length }),
      },
      ineligible,
    ),
  ];

  return (
    <MemberSheet
      title={t('review.positionTitle', {
        position: formatCertification(code),
        selectedCount: coveredCount,
        neededCount: count,
      })}
      filters={<Text variant="secondary">{t('review.surplus')}</Text>}
      selectedCount={coveredCount}
      query={query}
      items={items}
      renderItem={(candidate) => (
        <CandidateRow
          candidate={candidate}
          positionCode={code}
          selectedPositionCode={positionByUserId.get(candidate.userId)}
          onChange={onChange}
        />
      )}
      onSearch={setSearchText}
      onClose={onClose}
    />
  );
}
