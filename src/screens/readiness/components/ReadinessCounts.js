import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, getVisibleData, Icon, Row, Text, Touchable } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useReadiness } from '../../../queries/readinessQueries';

const COLOR_BY_COUNT = { available: 'success', assigned: 'accent', expiring: 'warning' };

/** The three counts that head the roster. Together they are the button that opens Readiness. */
export function ReadinessCounts({ companyId }) {
  const { t } = useTranslation('readiness');
  const navigation = useNavigation();
  const counts = getVisibleData(useReadiness(companyId))?.counts;

  return (
    <Touchable
      aria-label={counts ? t('counts.label', counts) : t('title')}
      onPress={() => navigation.navigate(SCREENS.READINESS, { companyId })}
    >
      <Row align="stretch">
        {Object.entries(COLOR_BY_COUNT).map(([name, color]) => (
          <Card key={name} isPadded={false} style={styles.tile}>
            <Row justify="space-between" gap="none">
              <Text variant="screenTitle" color={counts ? color : 'muted'} numberOfLines={1}>
                {counts?.[name] ?? '–'}
              </Text>
              {name === 'expiring' ? <Icon name="chevron-forward" size={16} color="muted" /> : null}
            </Row>
            <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
              {t(`counts.${name}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
