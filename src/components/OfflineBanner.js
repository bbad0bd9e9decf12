import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { useStyles } from '../hooks/useStyles';
import { IconText } from './IconText';

export function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const styles = useStyles(createStyles);
  const now = useNow();

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <IconText icon="cloud-offline-outline" color="warning" variant="label">
        {updatedAt
          ? t('states.offlineSince', { age: formatAge(updatedAt, now) })
          : t('states.offline')}
      </IconText>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.warningBackground,
    },
  });
