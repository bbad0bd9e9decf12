import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, ProgressBar, Row, Text } from '../../../components';

const ISSUE_TYPES = ['expired', 'expiring', 'missing', 'unmarked'];

/** The share of members who are ready, and a filter for each issue type. */
export function ReadinessSummary({ counts, issueType, onIssueTypeChange }) {
  const { t } = useTranslation('readiness');
  const filters = [
    { label: t('filters.all'), count: counts.active - counts.ready },
    ...ISSUE_TYPES.map((type) => ({ type, label: t(`filters.${type}`), count: counts[type] })),
  ];

  return (
    <>
      <Card>
        <Row align="baseline" wrap>
          <Text variant="display">{counts.ready}</Text>
          <Text color="secondary">{t('summary', { count: counts.active })}</Text>
        </Row>
        <ProgressBar
          label={t('title')}
          segments={[{ value: counts.ready, color: 'success' }]}
          total={counts.active}
        />
        <Text variant="secondary">{t('scope')}</Text>
      </Card>
      <ChipRow>
        {filters.map(({ type, label, count }) => (
          <Chip
            key={label}
            role="radio"
            label={`${label} ${count}`}
            isSelected={type === issueType}
            onPress={() => onIssueTypeChange(type)}
          />
        ))}
      </ChipRow>
    </>
  );
}
