import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Hero, Icon, Row, Text, Touchable } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { useOpportunityText } from '../hooks/useOpportunityText';
import { OpportunityBadge } from './OpportunityBadges';

export function OpportunityHero({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { formatRegion } = useFormat();
  const { describePay } = useOpportunityText();
  const { company, title, region } = opportunity;

  return (
    <Hero>
      <Row justify="space-between">
        <Touchable
          aria-label={t('detail.openCompany', { name: company.name })}
          style={styles.company}
          onPress={() => navigation.navigate(SCREENS.COMPANY, { companyId: company.id })}
        >
          <Avatar company={company} size={28} />
          <Text variant="label" color="onHeaderSecondary" style={styles.companyName}>
            {company.name}
          </Text>
          <Icon name="chevron-forward" size={16} color="onHeaderSecondary" />
        </Touchable>
        <View>
          <OpportunityBadge opportunity={opportunity} />
        </View>
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle" color="onHeader">
          {title}
        </Text>
        <Text color="onHeaderSecondary">
          {joinDetails(describePay(opportunity), formatRegion(region))}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  company: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  companyName: { flexShrink: 1 },
});
