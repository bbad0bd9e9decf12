import { useTranslation } from 'react-i18next';
import { Avatar, Column, Hero, IconText, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { useScheduleProgress } from '../hooks/useScheduleProgress';
import { ACTIVE_STAGES, isActive } from '../stages';

const PHASE_ICONS = { upcoming: 'timer-outline', running: 'flame-outline', ended: 'flag-outline' };

/** Shows the steps to check-in, and after the start of a checked-in assignment its days. */
function AssignmentProgress({ assignment }) {
  const { t } = useTranslation('assignments');
  const { formatTime } = useFormat();
  const { phase, label, day, dayCount } = useScheduleProgress(assignment);
  const { stage, expectedArrivalAt, reportTimeZone } = assignment;

  const isReporting = isActive(assignment) && (stage !== 'checked_in' || phase === 'upcoming');
  const [value, total] = isReporting
    ? [ACTIVE_STAGES.indexOf(stage) + 1, ACTIVE_STAGES.length]
    : [day, dayCount];
  const stageLabel =
    stage === 'on_the_way'
      ? t('progress.arriving', { time: formatTime(expectedArrivalAt, reportTimeZone) })
      : t(`ownStages.${stage}`);

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <IconText icon={PHASE_ICONS[phase]} variant="label" color="onHeaderAccent">
          {label}
        </IconText>
        <Text variant="secondary" color="onHeaderSecondary">
          {stageLabel}
        </Text>
      </Row>
      <ProgressBar
        label={isReporting ? stageLabel : label}
        segments={[{ value, color: 'brand' }]}
        total={total}
        trackColor="headerTrack"
      />
    </Column>
  );
}

export function AssignmentHero({ assignment }) {
  const { formatCertification, formatPay } = useFormat();
  const { company, title, positionCode, opportunity, stage } = assignment;
  const pay =
    opportunity.positions.find(({ code }) => code === positionCode)?.pay ?? opportunity.pay;
  const terms = joinDetails(
    positionCode && formatCertification(positionCode),
    pay && formatPay(pay),
  );

  return (
    <Hero>
      <Row>
        <Avatar company={company} size={24} />
        <Column fill>
          <Text variant="label" color="onHeaderSecondary">
            {company.name}
          </Text>
        </Column>
      </Row>
      <Column gap="md">
        <Column gap="none">
          <Text role="heading" variant="screenTitle" color="onHeader">
            {title}
          </Text>
          {terms ? <Text color="onHeaderSecondary">{terms}</Text> : null}
        </Column>
        {stage === 'cancelled' ? null : <AssignmentProgress assignment={assignment} />}
      </Column>
    </Hero>
  );
}
