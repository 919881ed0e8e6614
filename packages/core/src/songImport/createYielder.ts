const TIME_SLICE_MS = 25;

/**
 * Returns a function for a long loop to await on every iteration. Once per time slice, it calls
 * `onYield` and lets the event loop handle input and rendering.
 */
export function createYielder(): (onYield?: () => void) => Promise<void> {
  let sliceStartTime = Date.now();
  return async onYield => {
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) {
      return;
    }
    onYield?.();
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  };
}
