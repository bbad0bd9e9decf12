import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Row, SelectableRow } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { canFillPosition, listPositionReasons } from '../candidateGroups';
import { describeReasons } from './describeReasons';

function CandidateBadge({ candidate, otherPositionCode }) {
  const { t } = useTranslation('offers');
  if (otherPositionCode) {
    return <Badge tone="accent" label={t('selection.selectedAs', { code: otherPositionCode })} />;
  }
  if (candidate.isResting) {
    return <Badge tone="warning" icon="moon-outline" label={t('selection.resting')} />;
  }
  return <Badge label={t(`selection.previous.${candidate.previousOfferStatus}`)} />;
}

/** `selectedPositionCode` is undefined while the member is not selected for any position. */
export const CandidateRow = memo(function CandidateRow({
  candidate,
  positionCode,
  selectedPositionCode,
  onChange,
}) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const { user, availability, yearsExperience, positionsOfInterest } = candidate;
  const isSelected = selectedPositionCode === positionCode;
  const rowProps = {
    leading: <Avatar user={user} />,
    title: user.displayName,
    onPress: () => onChange([user.id], positionCode, !isSelected),
  };

  if (!canFillPosition(candidate, positionCode)) {
    const hasLiveOffer = ['sent', 'accepted'].includes(candidate.previousOfferStatus);
    return (
      <SelectableRow
        {...rowProps}
        isDisabled
        subtitle={describeReasons(listPositionReasons(candidate, positionCode), format)}
        subtitleColor={hasLiveOffer ? 'secondary' : 'danger'}
      />
    );
  }

  const otherPositionCode = isSelected ? null : selectedPositionCode;
  const hasBadge = otherPositionCode || candidate.isResting || candidate.previousOfferStatus;
  return (
    <SelectableRow
      {...rowProps}
      subtitle={joinDetails(
        t(`selection.${availability}`),
        t('selection.seasons', { count: yearsExperience }),
        positionsOfInterest.includes(positionCode) && t('selection.interested'),
      )}
      isSelected={isSelected}
    >
      {hasBadge ? (
        <Row style={styles.badge}>
          <CandidateBadge candidate={candidate} otherPositionCode={otherPositionCode} />
        </Row>
      ) : null}
    </SelectableRow>
  );
});

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
