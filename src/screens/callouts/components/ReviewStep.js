import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  getVisibleData,
  IconTile,
  ListRow,
  QueryList,
  Screen,
  SwitchRow,
} from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { CandidateRow } from '../../offers/components/CandidateRow';
import { PositionSheet } from './PositionSheet';
import { ReviewHeader } from './ReviewHeader';

function ShortageRow({ position: { count, coveredCount, qualifiedUserIds }, onPress }) {
  const { t } = useTranslation('callouts');
  const hasAlternative = qualifiedUserIds.length > coveredCount;
  return (
    <ListRow
      leading={<IconTile icon="person-add-outline" tone="warning" size={44} />}
      title={t('review.unfilled', { count: count - coveredCount })}
      titleColor="warning"
      subtitle={t(hasAlternative ? 'review.chooseMember' : 'review.nobodyEligible')}
      onPress={onPress}
    />
  );
}

function ReviewFooter({ draft: { terms, changeTerms, offers, isSending, sendCallout } }) {
  const { t } = useTranslation(['callouts', 'offers']);
  return (
    <>
      <View style={styles.backfill}>
        <SwitchRow
          title={t('offers:backfill.title')}
          subtitle={t(terms.backfill ? 'review.backfillOn' : 'review.backfillOff')}
          value={terms.backfill}
          onChange={(backfill) => changeTerms({ backfill })}
        />
      </View>
      <Button
        icon="flash"
        label={t('offers:selection.send', { count: offers.length })}
        isDisabled={offers.length === 0}
        isLoading={isSending}
        onPress={sendCallout}
      />
    </>
  );
}

/** A proposed member stays in the list when deselected, so that one tap undoes a mistake. */
function listPositionRows(position, candidateByUserId, positionByUserId) {
  const { code, count, coveredCount, proposedUserIds, qualifiedUserIds } = position;
  const memberRows = qualifiedUserIds
    .filter((id) => positionByUserId.get(id) === code || proposedUserIds.includes(id))
    .map((id) => ({ id: `${code}:${id}`, position, candidate: candidateByUserId.get(id) }));
  return coveredCount < count ? [...memberRows, { id: `${code}:shortage`, position }] : memberRows;
}

/** The second step of a callout: the proposed members by position, and the send button. */
export function ReviewStep({ draft, onBack }) {
  const { t } = useTranslation('callouts');
  const { formatCertification } = useFormat();
  const [openCode, setOpenCode] = useState(null);
  const { proposalQuery, offers, setSelected } = draft;
  const proposal = getVisibleData(proposalQuery) ?? { positions: [], candidates: [] };

  const candidateByUserId = new Map(proposal.candidates.map((entry) => [entry.userId, entry]));
  const positionByUserId = new Map(offers.map((offer) => [offer.userId, offer.positionCode]));
  const positions = proposal.positions.map((position) => ({
    ...position,
    coveredCount: offers.filter(({ positionCode }) => positionCode === position.code).length,
  }));
  const openPosition = positions.find(({ code }) => code === openCode);

  const buildHeader = ({ code, count, coveredCount }) => ({
    title: t('review.positionTitle', {
      position: formatCertification(code),
      selectedCount: coveredCount,
      neededCount: count,
    }),
    action: {
      label: t('review.change'),
      'aria-label': t('review.changeLabel', { position: formatCertification(code) }),
      onPress: () => setOpenCode(code),
    },
  });
  const items = positions.flatMap((position) => [
    { id: position.code, section: buildHeader(position) },
    ...listPositionRows(position, candidateByUserId, positionByUserId),
  ]);

  function renderRow({ position, candidate }) {
    if (!candidate) {
      return <ShortageRow position={position} onPress={() => setOpenCode(position.code)} />;
    }
    return (
      <CandidateRow
        candidate={candidate}
        positionCode={position.code}
        selectedPositionCode={positionByUserId.get(candidate.userId)}
        onChange={setSelected}
      />
    );
  }

  return (
    <Screen
      title={t('review.title')}
      query={proposalQuery}
      onBack={onBack}
      footer={<ReviewFooter draft={draft} />}
    >
      <QueryList
        query={proposalQuery}
        items={items}
        header={<ReviewHeader draft={draft} positions={positions} />}
        renderItem={renderRow}
      />
      {openPosition ? (
        <PositionSheet
          query={proposalQuery}
          position={openPosition}
          positionByUserId={positionByUserId}
          onChange={setSelected}
          onClose={() => setOpenCode(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the footer already provides.
  backfill: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
