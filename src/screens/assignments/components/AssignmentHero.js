import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { HeroProgress, PositionHero } from '../../offers/components/PositionHero';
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
    <HeroProgress
      icon={PHASE_ICONS[phase]}
      label={label}
      detail={stageLabel}
      value={value}
      total={total}
    />
  );
}

export function AssignmentHero({ assignment }) {
  const { company, title, positionCode, opportunity, stage } = assignment;
  const pay =
    opportunity.positions.find(({ code }) => code === positionCode)?.pay ?? opportunity.pay;

  return (
    <PositionHero company={company} title={title} positionCode={positionCode} pay={pay}>
      {stage === 'cancelled' ? null : <AssignmentProgress assignment={assignment} />}
    </PositionHero>
  );
}
