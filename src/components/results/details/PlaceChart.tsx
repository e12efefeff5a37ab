import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { useRoom } from '../../../hooks/useRoom';
import { useStrings } from '../../../hooks/useStrings';
import { useTheme } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import type { DetailFacts } from '../../../utils/detailFacts';
import { Caption } from '../../common/Caption';
import { detailsWidth } from './tableLayout';

type PlaceChartProps = Pick<DetailFacts, 'checkpoints' | 'curve'>;

const HEIGHT = 72;
const AXIS_WIDTH = 48;

/** The team's place at each checkpoint, the best at the top. */
export const PlaceChart: React.FC<PlaceChartProps> = ({
  checkpoints,
  curve,
}) => {
  const { details } = useStrings();
  const theme = useTheme();
  const room = useRoom();
  const { points, best, worst } = curve;
  if (points.length < 2) {
    return null;
  }

  const width = detailsWidth(room.width) - AXIS_WIDTH * room.fontScale;
  const height = HEIGHT * room.fontScale;
  // Level with the middle of the axis labels.
  const inset = (font.caption.lineHeight * room.fontScale) / 2;
  const positions = points.map(
    ({ x, y }) =>
      `${inset + x * (width - 2 * inset)},${inset + y * (height - 2 * inset)}`,
  );
  const ends = [points[0], points[points.length - 1]].map(
    ({ index, place }) => `${checkpoints[index].name} ${details.place(place)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[details.chart, ...ends].join(', ')}
      testID="results-place-chart"
    >
      <Caption>{details.chart}</Caption>
      <View style={styles.plot}>
        <View style={[styles.axis, best === worst && styles.flatAxis]}>
          <Caption>{details.ordinal(best)}</Caption>
          {best !== worst && <Caption>{details.ordinal(worst)}</Caption>}
        </View>
        <Svg
          width={width}
          height={height}
          stroke={theme.accent}
          strokeLinecap="round"
        >
          <Polyline points={positions.join(' ')} fill="none" strokeWidth={2} />
          <Path
            d={positions.map(at => `M${at} h0.01`).join(' ')}
            strokeWidth={7}
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { flexDirection: 'row' },
  axis: { flex: 1, justifyContent: 'space-between' },
  flatAxis: { justifyContent: 'center' },
});
