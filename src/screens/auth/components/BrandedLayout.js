import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appMark from '../../../../assets/splash-icon.png';
import { Column, Contours, Row, Screen, ScrollBody, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const BANNER_HEIGHT_RATIO = 0.3;
const MARK_SIZE = 52;

function Banner() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Column
      gap="md"
      style={[
        styles.banner,
        { minHeight: height * BANNER_HEIGHT_RATIO, paddingTop: top + SPACING.xl },
      ]}
    >
      <Contours x={width * 0.8} />
      <Row gap="md">
        <Image source={appMark} accessibilityLabel="" style={styles.mark} />
        <Text role="heading" variant="display" color="onHeader" allowFontScaling={false}>
          Handline
        </Text>
      </Row>
      <Text color="onHeaderSecondary">{t('tagline')}</Text>
    </Column>
  );
}

/** The frame of the screens before the tabs: the brand banner above scrolling content. */
export function BrandedLayout({ heading, children }) {
  const styles = useStyles(createStyles);
  return (
    <Screen hasHero>
      <ScrollBody hero={<Banner />}>
        <Column style={styles.content}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {children}
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: { justifyContent: 'flex-end', padding: SPACING.xl, backgroundColor: colors.header },
    mark: { width: MARK_SIZE, height: MARK_SIZE },
    content: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  });
