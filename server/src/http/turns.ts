/** How many waiting requests go ahead in each turn of the event loop. */
const PER_TURN = 4;

/**
 * Gives the function that a request awaits before its work. The loop looks for new requests between turns,
 * so under load one that skips this line waits for a few others, not for all.
 */
export function createLine(): () => Promise<void> {
  const waiting: (() => void)[] = [];
  function admit(): void {
    for (const goAhead of waiting.splice(0, PER_TURN)) goAhead();
    if (waiting.length > 0) setImmediate(admit);
  }
  return () =>
    new Promise((resolve) => {
      if (waiting.push(resolve) === 1) setImmediate(admit);
    });
}
