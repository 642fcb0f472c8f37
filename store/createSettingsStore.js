import { QUALITIES, timestampSchema } from '@stowreel/contract';
import { z } from 'zod';
import { createSingleRecordStore } from './createSingleRecordStore.js';

const recordSchema = z.object({
  responsibleUseAcceptedAt: timestampSchema.nullable().catch(null),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.string().catch('magenta'),
  defaultQuality: z.enum(['ask', ...QUALITIES]).catch('ask'),
  wifiOnly: z.boolean().catch(false),
});

export function createSettingsStore({ storage }) {
  return createSingleRecordStore({ storage, name: 'settings', recordSchema }, (update) => ({
    updateSettings: update,
  }));
}
