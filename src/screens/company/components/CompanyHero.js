import { useTranslation } from 'react-i18next';
import { Avatar, Column, Hero, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';

const LOGO_SIZE = 72;

export function CompanyHero({ company }) {
  const { t } = useTranslation('company');
  const { formatRegion } = useFormat();
  return (
    <Hero>
      <Row gap="lg">
        <Avatar company={company} size={LOGO_SIZE} />
        <Column gap="xs" fill>
          <Text role="heading" variant="heading" color="onHeader">
            {company.name}
          </Text>
          <Text variant="secondary" color="onHeaderSecondary">
            {joinDetails(t(`type.${company.type}`), formatRegion(company.region))}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}
