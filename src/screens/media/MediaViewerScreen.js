import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../components';
import { HEADER_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { ViewerPage } from './components/ViewerPage';

/** `items` are Media records; a photo with a `localUri` is read from the phone. */
export function MediaViewerScreen({ navigation, route }) {
  const { items, index: initialIndex = 0 } = route.params;
  const { t } = useTranslation('media');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const getLabel = (index) =>
    t(`item.${items[index].kind}`, { number: index + 1, total: items.length });
  const scrollToIndex = (index, animated) =>
    pagerRef.current.scrollTo({ x: index * width, animated });

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setActiveIndex(Math.min(items.length - 1, Math.max(0, nearestIndex)));
  }

  const renderStepButton = (icon, label, index) => (
    <IconButton
      icon={icon}
      label={label}
      color="onHeader"
      isDisabled={isZoomed || !items[index]}
      onPress={() => scrollToIndex(index, true)}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused ? <StatusBar style="light" /> : null}
      <Row style={styles.bar}>
        <IconButton
          icon="close"
          label={t('actions.close')}
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          color="onHeader"
          align="center"
          style={styles.title}
        >
          {items.length > 1 ? getLabel(activeIndex) : t(`viewer.title.${items[0].kind}`)}
        </Text>
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollToIndex(activeIndex, false)}
      >
        {items.map((item, index) => (
          <View
            key={item.fileKey}
            aria-hidden={index !== activeIndex}
            style={[styles.page, { width }]}
          >
            {Math.abs(index - activeIndex) <= 1 ? (
              <ViewerPage
                item={item}
                label={getLabel(index)}
                isActive={isFocused && index === activeIndex}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            ) : null}
          </View>
        ))}
      </ScrollView>
      <Row justify="space-between" style={styles.bar}>
        {items.length > 1 ? (
          <>
            {renderStepButton('chevron-back', t('viewer.previous'), activeIndex - 1)}
            {renderStepButton('chevron-forward', t('viewer.next'), activeIndex + 1)}
          </>
        ) : null}
      </Row>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.viewer },
    bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
    title: { flex: 1, marginRight: TOUCH_TARGET_SIZE + SPACING.sm },
    page: { height: '100%' },
  });
