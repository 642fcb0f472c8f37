const RIDGE_HEIGHTS = [
  'H*(0.60+0.07*sin(X/H*3.1+PHASE)+0.025*sin(X/H*9.7))',
  'H*(0.73+0.06*sin(X/H*2.3+2*PHASE)+0.015*sin(X/H*7.3+1))',
  'H*(0.87+0.05*sin(X/H*1.9+3*PHASE))',
];
const SUN_COVERAGE = 'min(W,H)*0.15-hypot(X-W*0.6,Y-H*0.45)';

/** Returns an ffmpeg `geq` filter that draws a sky, a sun and three ridges in `palette`. */
export function buildLandscapeFilter(palette) {
  const phase = parseInt(palette[0], 16) % 7;
  const layerCoverages = [
    'Y/H/0.62',
    SUN_COVERAGE,
    ...RIDGE_HEIGHTS.map((height) => `Y-${height.replace('PHASE', phase)}`),
  ];
  const channelExpressions = ['r', 'g', 'b'].map((channel, channelIndex) => {
    const [skyValue, ...layerValues] = palette.map((hex) => Buffer.from(hex, 'hex')[channelIndex]);
    const expression = layerCoverages.reduce(
      (background, coverage, index) =>
        `lerp(${background},${layerValues[index]},clip(${coverage},0,1))`,
      skyValue,
    );
    return `${channel}='${expression}'`;
  });
  return `format=gbrp,geq=${channelExpressions.join(':')}`;
}
