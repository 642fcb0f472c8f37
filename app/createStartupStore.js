import { createStore } from 'zustand/vanilla';

export function createStartupStore(engine) {
  return createStore((set) => ({
    isStarted: false,
    hasFailed: false,

    async startEngine() {
      try {
        await engine.start();
        set({ isStarted: true, hasFailed: false });
      } catch {
        set({ hasFailed: true });
      }
    },
  }));
}
