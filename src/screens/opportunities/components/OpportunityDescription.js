import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '../../../components';

export function OpportunityDescription({ description }) {
  const { t } = useTranslation('opportunities');
  if (!description) return null;
  return (
    <Section icon="document-text-outline" title={t('detail.about')}>
      <Card>
        <Text selectable>{description}</Text>
      </Card>
    </Section>
  );
}
