import React from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO } from '../../assets/logo';

export const Logo: React.FC = () => (
  <Svg
    aria-hidden
    width="100%"
    height={LOGO.height}
    viewBox={`0 0 ${LOGO.width} ${LOGO.height}`}
  >
    {LOGO.peaks.map(({ color, path }) => (
      <Path key={path} d={path} fill={color} />
    ))}
    {LOGO.dots.map(([x, y]) => (
      <Circle key={y} cx={x} cy={y} r={LOGO.dotRadius} fill={LOGO.dotColor} />
    ))}
  </Svg>
);
