import { Avatar, Column, Hero, IconText, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

const LOGO_SIZE = 72;

export function CompanyHero({ company }) {
  const { formatRegion } = useFormat();
  return (
    <Hero>
      <Row gap="lg">
        <Avatar company={company} size={LOGO_SIZE} />
        <Column gap="xs" fill>
          <Text role="heading" variant="heading" color="onHeader">
            {company.name}
          </Text>
          <IconText icon="map-outline" color="onHeaderSecondary">
            {formatRegion(company.region)}
          </IconText>
        </Column>
      </Row>
    </Hero>
  );
}
