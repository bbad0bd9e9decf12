import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Chip, ChipRow, EmptyState, QueryList, Screen } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useSetBackfill } from '../../../queries/offerQueries';
import { useMemberOfferActions } from '../hooks/useMemberOfferActions';
import { getMemberStatus, MEMBER_STATUSES, sortMemberOffers } from '../memberOffers';
import { getReportTimeZone } from '../offerTime';
import { BackfillSwitch } from './BackfillSwitch';
import { FillProgress } from './FillProgress';
import { LiveActions } from './LiveActions';
import { MemberOfferRow } from './MemberOfferRow';

const FILTERS = ['all', ...MEMBER_STATUSES];

function filterOffers(offers, filter) {
  return filter === 'all' ? offers : offers.filter((offer) => getMemberStatus(offer) === filter);
}

function StatusFilter({ offers, value, onChange }) {
  const { t } = useTranslation('offers');
  return (
    <ChipRow>
      {FILTERS.map((filter) => {
        const offerCount = filterOffers(offers, filter).length;
        return offerCount > 0 ? (
          <Chip
            key={filter}
            role="radio"
            label={`${t(`live.filters.${filter}`)} ${offerCount}`}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ) : null;
      })}
    </ChipRow>
  );
}

function StoredBackfillSwitch({ opportunity }) {
  const update = useSetBackfill(opportunity.id);
  return (
    <BackfillSwitch
      isCompact
      value={update.isPending ? update.variables : opportunity.backfill}
      isDisabled={update.isPending}
      onChange={update.mutate}
    />
  );
}

/** The step of Urgent fill that follows the answers. `onSendMore` is set while offers can be sent. */
export function LiveOffers({ query, onSendMore }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const [chosenFilter, setChosenFilter] = useState('all');
  const [openOfferId, setOpenOfferId] = useState(null);
  const { opportunity, openings, items: offers } = query.data;
  const listActions = useMemberOfferActions(opportunity.id);

  const filter = filterOffers(offers, chosenFilter).length > 0 ? chosenFilter : 'all';
  const openOffer = offers.find(({ id }) => id === openOfferId);
  const hasCrew = offers.some(({ status }) => status === 'accepted');
  const buildLink = (screenName, icon, labelKey) => ({
    icon,
    label: t(labelKey),
    onPress: () => navigation.navigate(screenName, { opportunityId: opportunity.id }),
  });
  const opportunityLink = buildLink(
    SCREENS.OPPORTUNITY_DETAIL,
    'information-circle-outline',
    'live.openOpportunity',
  );
  const crewLinks = [
    buildLink(SCREENS.INCIDENT, 'people-outline', 'live.incident'),
    buildLink(SCREENS.MANIFEST, 'share-outline', 'live.manifest'),
  ];

  return (
    <Screen
      title={t('urgentFill.title')}
      query={query}
      actions={hasCrew && onSendMore ? crewLinks : [opportunityLink]}
      footer={
        hasCrew || onSendMore ? (
          <LiveActions opportunity={opportunity} offers={offers} onSendMore={onSendMore} />
        ) : null
      }
    >
      <QueryList
        query={query}
        items={sortMemberOffers(filterOffers(offers, filter))}
        header={
          <>
            <FillProgress opportunity={opportunity} openings={openings} />
            {onSendMore ? <StoredBackfillSwitch opportunity={opportunity} /> : null}
            <StatusFilter offers={offers} value={filter} onChange={setChosenFilter} />
          </>
        }
        empty={
          <EmptyState
            isCompact
            icon="flash"
            title={t('live.emptyTitle')}
            message={t('live.emptyMessage')}
          />
        }
        renderItem={(offer) => (
          <MemberOfferRow
            offer={offer}
            timeZone={getReportTimeZone(opportunity)}
            onPress={setOpenOfferId}
          />
        )}
      />
      {openOffer ? (
        <ActionSheet
          title={openOffer.user.displayName}
          actions={listActions(openOffer)}
          onClose={() => setOpenOfferId(null)}
        />
      ) : null}
    </Screen>
  );
}
