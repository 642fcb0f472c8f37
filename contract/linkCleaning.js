const TRACKING_PARAMETER =
  /^(utm_\w+|(fb|g|d|y|tw|tt)clid|[gw]braid|msclkid|igsh(id)?|mibextid|mc_[ce]id|_hs(enc|mi)|mkt_tok|_ga|_gl|ref_src|ref_url)$/i;

// These names track on the sites listed and can select content elsewhere. Keyed by domain label.
const YOUTUBE_PARAMETERS = ['si', 'feature', 'pp', 'ab_channel'];
const X_PARAMETERS = ['s', 't'];
const SITE_TRACKING_PARAMETERS = new Map([
  ['youtube', YOUTUBE_PARAMETERS],
  ['youtu', YOUTUBE_PARAMETERS],
  ['x', X_PARAMETERS],
  ['twitter', X_PARAMETERS],
  ['tiktok', ['_r', '_t', 'is_from_webapp', 'sender_device', 'web_id', 'share_app_id', 'u_code']],
  ['facebook', ['ref', 'rdid', 'share_url', 'sfnsn', '__tn__']],
  ['reddit', ['share_id', 'rdt']],
  ['vimeo', ['share', 'fl', 'fe']],
  ['bilibili', ['spm_id_from', 'vd_source', 'share_source', 'share_medium']],
]);

const CREDENTIALS = /^(https?:\/\/)[^/?#]*@/;
// yt-dlp reads request options, such as headers, from this fragment.
const EXTRACTOR_OPTIONS_FRAGMENT = /#__youtubedl_smuggle.*$/;
const LINK_PARTS = /^([^?#]*)(?:\?([^#]*))?(#.*)?$/;

/**
 * Removes tracking parameters, credentials and extractor options from a result of `extractLink`.
 * Other parameters keep their order and encoding, because signed links depend on both.
 */
export function cleanLink(link) {
  const [, address, query = '', fragment = ''] = link
    .replace(CREDENTIALS, '$1')
    .replace(EXTRACTOR_OPTIONS_FRAGMENT, '')
    .match(LINK_PARTS);
  const domainLabel = new URL(address).hostname.split('.').at(-2);
  const siteParameters = SITE_TRACKING_PARAMETERS.get(domainLabel) ?? [];
  const cleanQuery = query
    .split('&')
    .filter((parameter) => {
      const [name] = parameter.split('=');
      return !TRACKING_PARAMETER.test(name) && !siteParameters.includes(name);
    })
    .join('&');
  return address + (cleanQuery ? `?${cleanQuery}` : '') + fragment;
}
