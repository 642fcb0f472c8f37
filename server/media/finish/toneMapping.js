// Uses only ffmpeg's built-in filters, because common builds lack libzimg and its `zscale`.

// ITU-R BT.2408: the brightness of diffuse white in HDR video.
const REFERENCE_WHITE_NITS = 203;
// Light below this share of SDR white stays as graded, and only the highlights are compressed.
const KNEE = 0.4;
// ITU-R BT.1886.
const SDR_GAMMA = 2.4;

// ITU-R BT.2100: ffmpeg expressions for the nits of a signal value. HLG assumes a 1,000-nit display.
const SIGNAL = '(val/maxval)';
const PQ_ROOT = `pow(${SIGNAL},1/78.84375)`;
const HLG_SCENE_LIGHT = `if(lte(${SIGNAL},0.5),pow(${SIGNAL},2)/3,(exp((${SIGNAL}-0.55991073)/0.17883277)+0.28466892)/12)`;
const NITS_BY_TRANSFER = {
  smpte2084: `10000*pow(max(${PQ_ROOT}-0.8359375,0)/(18.8515625-18.6875*${PQ_ROOT}),1/0.1593017578)`,
  'arib-std-b67': `1000*pow(${HLG_SCENE_LIGHT},1.2)`,
};

// ITU-R BT.2407: linear BT.2020 to linear BT.709.
const GAMUT_FILTER = [
  'colorchannelmixer=rr=1.6605:rg=-0.5876:rb=-0.0728',
  'gr=-0.1246:gg=1.1329:gb=-0.0083',
  'br=-0.0182:bg=-0.1006:bb=1.1187',
].join(':');

function buildLookupFilter(expression) {
  return `lutrgb=${['r', 'g', 'b'].map((channel) => `${channel}='${expression}'`).join(':')}`;
}

/** Converts the signal to linear light, and compresses what is above KNEE into the SDR range. */
function buildToneCurveFilter(colorTransfer) {
  const storeLight = `st(0,${NITS_BY_TRANSFER[colorTransfer]}/${REFERENCE_WHITE_NITS})`;
  const compressedLight = `1-pow(1-${KNEE},2)/(ld(0)+1-2*${KNEE})`;
  return buildLookupFilter(`${storeLight};maxval*if(lte(ld(0),${KNEE}),ld(0),${compressedLight})`);
}

/** The filters that convert an HDR video track to BT.709 SDR. */
export function buildToneMappingFilters({ colorSpace, colorPrimaries, colorTransfer }) {
  return [
    `scale=in_color_matrix=${colorSpace === 'bt709' ? 'bt709' : 'bt2020'}`,
    'format=gbrp16le',
    buildToneCurveFilter(colorTransfer),
    ...(colorPrimaries === 'bt709' ? [] : [GAMUT_FILTER]),
    buildLookupFilter(`maxval*pow(${SIGNAL},1/${SDR_GAMMA})`),
    'scale=out_color_matrix=bt709:out_range=tv',
    'format=yuv420p',
    'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    'sidedata=delete',
  ];
}
