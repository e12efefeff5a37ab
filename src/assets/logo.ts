/** A ridge with a dotted route up it. The launcher icons are drawn from this too. */
export const LOGO = {
  width: 220,
  height: 124,
  peaks: [
    { color: '#5F9EA0', path: 'M0,124 L62,30 L124,124 Z' },
    { color: '#008B8B', path: 'M104,124 L162,46 L220,124 Z' },
    { color: '#40E0D0', path: 'M40,124 L112,0 L184,124 Z' },
  ],
  dotColor: '#FFFFFF',
  dotRadius: 2.6,
  // prettier-ignore
  dots: [
    [76, 115], [86, 110], [96, 105], [106, 100], [116, 95], [126, 90], [134, 83],
    [125, 77], [116, 72], [107, 67], [98, 61], [105, 53], [112, 46], [119, 38], [114, 28],
  ],
};
