/** A master playlist for `generateLadder` whose original audio is neither first nor largest. */
export const BILINGUAL_MASTER = `#EXTM3U
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="English",LANGUAGE="en",URI="media_3.m3u8"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="Default",LANGUAGE="hi",DEFAULT=YES,URI="media_2.m3u8"
#EXT-X-STREAM-INF:BANDWIDTH=9000000,RESOLUTION=1280x720,CODECS="avc1.42c01f,mp4a.40.2",AUDIO="audio"
media_0.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=3000000,RESOLUTION=640x360,CODECS="avc1.42c016,mp4a.40.2",AUDIO="audio"
media_1.m3u8
`;

export const DRM_MASTER = `${BILINGUAL_MASTER}#EXT-X-SESSION-KEY:METHOD=SAMPLE-AES,URI="skd://1",KEYFORMAT="com.apple.streamingkeydelivery"`;
