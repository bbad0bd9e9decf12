import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconText } from '../../../components';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/tokens';

/** Outlined, because a filled chip would read as an applied filter. */
export function JoinRequestChip({ count, onPress }) {
  const { t } = useTranslation('rosters');
  return (
    <Card isPadded={false} isHighlighted style={styles.chip} onPress={onPress}>
      <IconText icon="hand-left-outline" color="accent" variant="label">
        {t('company.joinRequests', { count })}
      </IconText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
  },
});
