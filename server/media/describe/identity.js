const SUBDOMAIN_PREFIX = /^(www|m|mobile)\.(?=.+\.)/;

/** The site name that History shows and filters by. */
export function getSiteName(pageUrl) {
  return new URL(pageUrl).hostname.replace(SUBDOMAIN_PREFIX, '');
}

/** The key of a video that has no site-specific id: its link without the fragment, and its item. */
export function buildLinkKey({ url, item }) {
  const [address] = url.split('#');
  return item ? `${address}#${item}` : address;
}
