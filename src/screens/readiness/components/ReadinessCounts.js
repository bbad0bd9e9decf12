import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, getVisibleData, Icon, Row, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useReadiness } from '../../../queries/readinessQueries';

const MAX_LABEL_FONT_SCALE = 1.3;
const COLOR_BY_COUNT = { available: 'success', assigned: 'accent', expiring: 'warning' };

/** The three counts that head the roster. Together they are the button that opens Readiness. */
export function ReadinessCounts({ companyId }) {
  const { t } = useTranslation('readiness');
  const navigation = useNavigation();
  const counts = getVisibleData(useReadiness(companyId))?.counts;

  return (
    <Card
      isPadded={false}
      aria-label={counts ? t('counts.label', counts) : t('title')}
      onPress={() => navigation.navigate(SCREENS.READINESS, { companyId })}
    >
      <Row gap="none" style={styles.row}>
        {Object.entries(COLOR_BY_COUNT).map(([name, color]) => (
          <Column key={name} gap="none" style={styles.count}>
            <Text variant="heading" color={counts ? color : 'muted'} numberOfLines={1}>
              {counts?.[name] ?? '–'}
            </Text>
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {t(`counts.${name}`)}
            </Text>
          </Column>
        ))}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  // Each column starts at the width of its label, so that the longest label is not truncated.
  count: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.md },
});
