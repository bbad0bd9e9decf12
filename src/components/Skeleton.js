import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { RowGroup } from './RowGroup';

function Block({ width, height = 12, radius = RADIUS.chip }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.inset }} />;
}

function RowShape({ padding = SPACING.lg }) {
  return (
    <Row gap="md" style={{ padding }}>
      <Block width={44} height={44} radius={RADIUS.round} />
      <Column gap="sm" fill>
        <Block width="60%" height={14} />
        <Block width="40%" />
      </Column>
    </Row>
  );
}

function CardShape() {
  return (
    <Card>
      <RowShape padding={0} />
      <Block width="85%" height={18} />
      <Block width="55%" />
      <Block width="65%" />
    </Card>
  );
}

function RowGroupShape({ rowCount }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowShape key={index} />
      ))}
    </RowGroup>
  );
}

/** @param {{ shape?: 'rows' | 'cards' | 'detail' }} props */
export function Skeleton({ shape = 'rows' }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={pulseStyle}
    >
      <Column>
        {shape === 'rows' ? <RowGroupShape rowCount={6} /> : <CardShape />}
        {shape === 'detail' ? <RowGroupShape rowCount={3} /> : null}
        {shape === 'cards' ? (
          <>
            <CardShape />
            <CardShape />
          </>
        ) : null}
      </Column>
    </Animated.View>
  );
}
