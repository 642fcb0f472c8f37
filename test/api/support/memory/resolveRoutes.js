import { cleanLink, extractLink, resolveRequestSchema } from '@stowreel/contract';
import { createJpegReply, createJsonReply, createRefusal, parseBody } from './replies.js';
import { authenticateUser } from './sessions.js';

const HEIGHT_BY_QUALITY = { best: 1080, '720p': 720, '480p': 480 };
const PLAYLIST_ITEMS = [1, 2, 3];
const REFUSAL_BY_PATH = {
  '/protected': { code: 'protected_content', reason: 'drm' },
  '/unsupported': { code: 'unsupported_site' },
};

/**
 * Any link resolves to a canned video, titled by its `title` query parameter. The paths
 * /protected and /unsupported are refused, and /playlist has three items.
 */
export function createResolveRoutes(context) {
  const { state, clock, baseUrl, videoBytes, thumbnailBytes } = context;

  return {
    'POST /resolve': (request) => {
      const user = authenticateUser(context, request);
      const body = parseBody(resolveRequestSchema, request.body);
      const link = extractLink(body.url);
      if (!link) throw createRefusal(400, 'invalid_url');
      const sourceUrl = cleanLink(link);
      const { hostname, pathname, searchParams } = new URL(sourceUrl);
      const refusal = REFUSAL_BY_PATH[pathname];
      if (refusal) throw createRefusal(422, refusal.code, { reason: refusal.reason });

      const jobToken = state.createId();
      const isPlaylist = pathname === '/playlist';
      const describeItem = (item) => ({
        item,
        title: searchParams.get('title') ?? (item ? `Sample video ${item}` : 'Sample video'),
        thumbnailUrl: `${baseUrl}/thumbnails/${jobToken}`,
        durationSec: 1,
      });
      const video = describeItem(isPlaylist ? (body.item ?? 1) : null);
      state.descriptions.set(jobToken, { userId: user.id, sourceUrl, createdAt: clock.now() });
      return createJsonReply({
        ...video,
        jobToken,
        sourceUrl,
        site: hostname,
        videoKey: `${sourceUrl} ${video.item}`,
        options: Object.entries(HEIGHT_BY_QUALITY).map(([quality, height]) => ({
          quality,
          height,
          sizeBytes: videoBytes.length,
          available: true,
          needsConversion: false,
        })),
        items: isPlaylist && !body.item ? PLAYLIST_ITEMS.map(describeItem) : undefined,
        quota: state.getQuota(user.id),
      });
    },

    'GET /thumbnails/:id': () => createJpegReply(thumbnailBytes),
  };
}
