const ARABIC_TITLE =
  'رحلة طويلة عبر الصحراء من شروق الشمس حتى غروبها، نمرّ فيها بالكثبان الذهبية والواحات الخضراء ' +
  'والقرى القديمة، ونستمع إلى حكايات أهلها عن النجوم والقوافل والمطر، ثم نعود مع الليل إلى ' +
  'المدينة ونحن نحمل أجمل الذكريات والصور';

// Colors from top to bottom: upper sky, horizon, sun, far ridge, middle ridge, near ridge.
const PALETTES = {
  dusk: ['2B1B5A', 'FF8A5C', 'FFE9B0', 'B0487A', '6A2C70', '2A1543'],
  coast: ['1677C9', 'CDEFFB', 'FFFFFF', '5FB3C9', '24809B', '0E4658'],
  desert: ['E8762C', 'FFE2A6', 'FFFBEA', 'E3A04F', 'BE6E2C', '7C3F17'],
  forest: ['5DB7A8', 'F1F7D2', 'FFFFFF', '7FBE86', '3F8B63', '17503F'],
  night: ['060B26', '3D55A8', 'EEF2FF', '2C3C80', '19245A', '0A1030'],
};

/** The site's videos by slug. `format` names an entry of formats.js. */
export const VIDEOS = {
  ladder: { title: 'Sunset over the northern ridge', format: 'dash', palette: PALETTES.dusk },
  portrait: { title: 'Morning on the coast path', format: 'portrait', palette: PALETTES.coast },
  arabic: { title: ARABIC_TITLE, format: 'mp4', palette: PALETTES.desert },
  slow: {
    title: 'A slow walk through the valley',
    format: 'longMp4',
    palette: PALETTES.forest,
    bytesPerSecond: 400_000,
  },
  hls: { title: 'Moonrise in the high pass', format: 'hls', palette: PALETTES.night },
  conversion: { title: 'Green hills after the rain', format: 'webm', palette: PALETTES.forest },
  protected: { title: 'Premiere for subscribers', format: 'encrypted', palette: PALETTES.night },
  audioOnly: { title: 'Sounds of the shore', format: 'audio', palette: PALETTES.coast },
};

export const PLAYLIST = { title: 'Three short walks', slugs: ['ladder', 'portrait', 'hls'] };
