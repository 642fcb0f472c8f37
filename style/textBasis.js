import { PixelRatio } from 'react-native';

/** A flex basis that grows with the phone's text size, so a row wraps before its words break. */
export function getTextBasisStyle(width) {
  return { flexBasis: width * PixelRatio.getFontScale(), flexGrow: 1, flexShrink: 1 };
}
