import { runTool } from './runTool.js';

/** Runs yt-dlp through the proxy at `proxyUrl`, with the other options of `runTool`. */
export function runYtDlp(args, { proxyUrl, ...options }) {
  const commonArguments = [
    ...['--ignore-config', '--no-cache-dir', '--no-geo-bypass'],
    ...['--socket-timeout', '10'],
    ...['--proxy', proxyUrl],
    // A path that cannot exist. ffmpeg started by yt-dlp could connect without the proxy.
    ...['--ffmpeg-location', '/dev/null/ffmpeg'],
  ];
  return runTool('yt-dlp', [...commonArguments, ...args], {
    ...options,
    environment: { YTDLP_NO_PLUGINS: '1' },
    hasChildren: true,
  });
}
