import { isAndroid } from './device.js';

// The other platform's tests are not declared, so that no run reports them as skipped.
const declareNothing = Object.assign(() => {}, { each: () => () => {} });

export const androidTest = isAndroid ? test : declareNothing;
export const iosTest = isAndroid ? declareNothing : test;
