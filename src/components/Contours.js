import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

const RING_COUNT = 18;
const POINT_COUNT = 96;
// On a topographic map every few lines is a heavier index contour.
const INDEX_CONTOUR_INTERVAL = 4;

function buildRingPath(ringIndex) {
  const baseRadius = 16 + ringIndex * 17 + ringIndex ** 2 * 0.45;
  const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
    const distortion =
      0.13 * Math.sin(3 * angle + ringIndex * 0.16) +
      0.06 * Math.sin(5 * angle - ringIndex * 0.22 + 1) +
      0.02 * Math.sin(9 * angle + ringIndex * 0.3);
    const radius = baseRadius * (1 + distortion);
    return `${(1.3 * radius * Math.cos(angle)).toFixed(1)} ${(0.9 * radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const RING_PATHS = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex));

/** The contour line motif. It fills its parent; the summit is at (`x`, `y`) points. */
export const Contours = memo(function Contours({
  x = 310,
  y = 90,
  scale = 1,
  color = 'brand',
  opacity = 0.3,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Svg width="100%" height="100%">
        <G
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill="none"
          stroke={colors[color]}
          strokeOpacity={opacity}
          strokeLinejoin="round"
        >
          {RING_PATHS.map((path, ringIndex) => (
            <Path
              key={path}
              d={path}
              strokeWidth={(ringIndex % INDEX_CONTOUR_INTERVAL === 2 ? 1.5 : 0.75) / scale}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
