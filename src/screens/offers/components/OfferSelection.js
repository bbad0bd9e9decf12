import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, QueryList, Screen, SearchField } from '../../../components';
import { MAX_OFFERS_PER_REQUEST } from '../../../constants/generated/limits';
import { SCREENS } from '../../../constants/screens';
import { usePlatform } from '../../../hooks/usePlatform';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useSendOffers } from '../../../queries/offerQueries';
import { buildSection } from '../../../utils/buildSection';
import { groupCandidates } from '../candidateGroups';
import { useOfferSelection } from '../hooks/useOfferSelection';
import { BackfillSwitch } from './BackfillSwitch';
import { CandidateRow } from './CandidateRow';
import { OfferWindowField } from './OfferWindowField';
import { SelectionHeader } from './SelectionHeader';

const MIN_SEARCHABLE_COUNT = 15;

function NoCandidates({ companyId, isSearching }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const invite = () => navigation.navigate(SCREENS.INVITE, { companyId });

  return isSearching ? (
    <EmptyState
      isCompact
      icon="search"
      title={t('selection.noMatchTitle')}
      message={t('selection.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="people"
      title={t('selection.emptyTitle')}
      message={t('selection.emptyMessage')}
      actions={[{ label: t('selection.invite'), onPress: invite }]}
    />
  );
}

/** The step of Urgent fill where the admin picks members. `openings` are the unfilled positions. */
export function OfferSelection({ opportunity, openings, candidatesQuery, isSendingMore }) {
  const { t } = useTranslation('offers');
  const { haptics } = usePlatform();
  const [chosenCode, setChosenCode] = useState();
  const [searchText, setSearchText] = useState('');
  const [windowMinutes, setWindowMinutes] = useState(opportunity.offerWindowMinutes);
  const [backfill, setBackfill] = useState(opportunity.backfill);
  const candidates = candidatesQuery.data?.items ?? [];
  const openCodes = openings.map((opening) => opening.positionCode);
  const positionCode = openCodes.includes(chosenCode) ? chosenCode : openCodes[0];
  const { offers, setSelected } = useOfferSelection(candidates, openCodes);
  const closeForm = useUnsavedChangesPrompt(offers.length > 0);
  const sending = useSendOffers(opportunity.id, {
    successMessage: ({ items }) => t('selection.sent', { count: items.length }),
    onSuccess: () => {
      haptics.notifySuccess();
      if (isSendingMore) closeForm();
    },
  });

  const positionByUserId = new Map(offers.map((offer) => [offer.userId, offer.positionCode]));
  const { eligible, ineligible } = groupCandidates(candidates, positionCode, searchText);
  const eligibleIds = eligible.map(({ userId }) => userId);
  const unselectedIds = eligibleIds.filter((id) => !positionByUserId.has(id));
  const selectedIds = eligibleIds.filter((id) => positionByUserId.get(id) === positionCode);
  const addableIds = unselectedIds.slice(0, Math.max(MAX_OFFERS_PER_REQUEST - offers.length, 0));
  const bulkAction =
    addableIds.length === 0 && selectedIds.length > 0
      ? { label: t('actions.clear'), onPress: () => setSelected(selectedIds, positionCode, false) }
      : {
          label: t('selection.selectAll'),
          onPress: () => setSelected(addableIds, positionCode, true),
        };
  const eligibleTitle = t('selection.eligible', { count: eligible.length });
  const ineligibleTitle = t('selection.ineligible', { count: ineligible.length });
  const items = [
    ...buildSection(
      'eligible',
      { icon: 'checkmark-done', title: eligibleTitle, action: bulkAction },
      eligible,
    ),
    ...buildSection(
      'ineligible',
      { icon: 'remove-circle-outline', title: ineligibleTitle },
      ineligible,
    ),
  ];

  const header = (
    <>
      <SelectionHeader
        opportunity={opportunity}
        openings={openings}
        offers={offers}
        positionCode={positionCode}
        onPositionChange={setChosenCode}
      />
      {candidates.length > 0 && !isSendingMore ? (
        <BackfillSwitch value={backfill} onChange={setBackfill} />
      ) : null}
      {candidates.length >= MIN_SEARCHABLE_COUNT ? (
        <SearchField
          placeholder={t('selection.search')}
          value={searchText}
          onChange={setSearchText}
        />
      ) : null}
    </>
  );
  const footer = (
    <>
      {offers.length >= MAX_OFFERS_PER_REQUEST ? (
        <Notice tone="warning" message={t('selection.limit', { count: MAX_OFFERS_PER_REQUEST })} />
      ) : null}
      <OfferWindowField value={windowMinutes} onChange={setWindowMinutes} />
      <Button
        icon="flash"
        label={t('selection.send', { count: offers.length })}
        isDisabled={offers.length === 0 || offers.length > MAX_OFFERS_PER_REQUEST}
        isLoading={sending.isPending}
        onPress={() => sending.mutate({ offers, windowMinutes, backfill })}
      />
    </>
  );

  return (
    <Screen
      title={t('urgentFill.title')}
      query={candidatesQuery}
      footer={candidates.length > 0 ? footer : null}
    >
      <QueryList
        query={candidatesQuery}
        items={items}
        keyExtractor={({ userId }) => userId}
        header={header}
        empty={<NoCandidates companyId={opportunity.companyId} isSearching={searchText !== ''} />}
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            positionCode={positionCode}
            selectedPositionCode={positionByUserId.get(candidate.userId)}
            onChange={setSelected}
          />
        )}
      />
    </Screen>
  );
}
