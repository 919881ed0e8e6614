import type { AudioOutput } from '@versicle/core/platform';

export const audioOutput: AudioOutput = {
  async openContext() {
    const context = new AudioContext();
    await context.resume();
    return context;
  },
  closeContext: context => context.close(),
};
