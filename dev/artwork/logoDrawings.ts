import { LOGO } from '../../src/assets/logo';

const { width, height, peaks, dots, dotRadius: r } = LOGO;

// Android's vector format has no circles.
const dotsPath = dots
  .map(([x, y]) => `M${x},${y} m${-r},0`)
  .map(at => `${at} a${r},${r} 0 1,0 ${2 * r},0 a${r},${r} 0 1,0 ${-2 * r},0 Z`)
  .join(' ');

const shapes = [...peaks, { color: LOGO.dotColor, path: dotsPath }];

export const logoSvg = [
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
  ...shapes.map(({ color, path }) => `  <path fill="${color}" d="${path}"/>`),
  '</svg>\n',
].join('\n');

/** An adaptive icon is 108 wide, and every mask leaves a circle 66 across. */
function adaptiveLayer(elements: string[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Made by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.25" android:scaleY="0.25" android:translateX="26.5" android:translateY="36">
        ${elements.join('\n        ')}
    </group>
</vector>
`;
}

export const logoDrawable = adaptiveLayer(
  shapes.map(
    ({ color, path }) =>
      `<path android:fillColor="${color}" android:pathData="${path}" />`,
  ),
);

const [left, right, front] = peaks.map(peak => peak.path);

/** A themed icon keeps only opacity: the far peaks are fainter, the dots holes. */
export const monochromeDrawable = adaptiveLayer([
  `<path android:fillColor="#000000" android:fillType="evenOdd" android:pathData="${front} ${dotsPath}" />`,
  '<group>',
  `    <clip-path android:pathData="M0,0 V${height} H${width} V0 Z ${front}" />`,
  `    <path android:fillColor="#80000000" android:pathData="${left} ${right}" />`,
  '</group>',
]);
