import { QUALITIES } from '@stowreel/contract';
import { useFormatters } from './appContext.js';

/** Returns each quality's label by its value, highest first. */
export function useQualityLabels() {
  const { formatQuality } = useFormatters();
  return Object.fromEntries(QUALITIES.map((quality) => [quality, formatQuality({ quality })]));
}
