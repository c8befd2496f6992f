export type Report = (line: string) => void;

const PROGRESS_EVERY_MS = 3000;

/** Shows a line at once, and then one every few seconds. */
export function throttled(report: Report): Report {
  let nextAtMs = 0;
  return (line) => {
    if (performance.now() < nextAtMs) return;
    nextAtMs = performance.now() + PROGRESS_EVERY_MS;
    report(line);
  };
}

export function formatBytes(bytes: number): string {
  return bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${(bytes / 1e6).toFixed(1)} MB`;
}
