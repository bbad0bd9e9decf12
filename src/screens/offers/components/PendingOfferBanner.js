import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Contours, Icon, IconTile, Text, Touchable } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../../../hooks/useStyles';
import { usePendingOffers } from '../../../queries/offerQueries';
import { joinDetails } from '../../../utils/text';
import { countMinutesUntil, getCurrentStatus } from '../offerTime';

const CLOCK_INTERVAL_MS = 5_000;

/** One banner per offer that waits for the user's answer, the first to expire first. */
export function PendingOfferBanner() {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormat();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const now = useNow(CLOCK_INTERVAL_MS);
  const { data, dataUpdatedAt } = usePendingOffers();

  const offers = (data?.items ?? []).filter(
    (offer) => getCurrentStatus(offer, { now, dataUpdatedAt }) === 'sent',
  );
  if (offers.length === 0) return null;

  return (
    <Column gap="sm">
      {offers.map(({ id, company, opportunity, expiresAt }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate(SCREENS.OFFER_DETAIL, { offerId: id })}
          style={styles.banner}
        >
          <Contours x={320} y={36} />
          <IconTile icon="flash" tone="brand" />
          <Column gap="none" fill>
            <Text variant="bodyStrong" color="onHeader">
              {offers.length === 1
                ? t('banner.title')
                : t('banner.titleWithCompany', { companyName: company.name })}
            </Text>
            <Text variant="secondary" color="onHeaderSecondary">
              {joinDetails(
                opportunity.title,
                t('banner.timeLeft', {
                  duration: formatDuration(countMinutesUntil(expiresAt, now)),
                }),
              )}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="onHeader" />
        </Touchable>
      ))}
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.header,
      overflow: 'hidden',
    },
  });
