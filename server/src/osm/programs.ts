import { spawn, spawnSync } from 'node:child_process';

const DEBIAN_PACKAGES = { osmium: 'osmium-tool', tilemaker: 'tilemaker' };
export type Program = keyof typeof DEBIAN_PACKAGES;

/** Enough of a program's standard error to hold the cause of its failure. */
const ERROR_TAIL_CHARS = 500;

/** Throws an Error that names each program that is not on the PATH. */
export function requirePrograms(...programs: Program[]): void {
  const missing = programs.filter((program) => spawnSync(program, ['--help']).error);
  if (missing.length === 0) return;
  const packages = missing.map((program) => DEBIAN_PACKAGES[program]).join(' ');
  throw new Error(
    `${missing.join(' and ')} ${missing.length > 1 ? 'are' : 'is'} not installed. On Debian or Ubuntu: sudo apt install ${packages}`,
  );
}

/** Runs a program, and yields its output as it comes, in batches of whole lines. Throws its last words if it fails. */
export async function* outputLines(program: Program, args: string[]): AsyncGenerator<string[]> {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const stop = (): boolean => child.kill();
  process.once('exit', stop);
  let errorTail = '';
  child.stderr.on('data', (chunk) => (errorTail = (errorTail + chunk).slice(-ERROR_TAIL_CHARS)));
  const failure = new Promise<string | null>((resolve) => {
    child.on('error', ({ message }) => resolve(message));
    child.on('close', (code, signal) => {
      const cause = signal === 'SIGKILL' ? 'it was killed, most likely for want of memory' : errorTail.trim();
      resolve(code === 0 ? null : cause || `it ended with ${signal ?? `status ${code}`}`);
    });
  });
  try {
    let unfinished = '';
    for await (const chunk of child.stdout.setEncoding('utf8')) {
      // tilemaker ends its lines of progress with a carriage return.
      const lines = (unfinished + chunk).replaceAll('\r', '\n').split('\n');
      unfinished = lines.pop() ?? '';
      yield lines;
    }
    const cause = await failure;
    if (cause) throw new Error(`${program} failed: ${cause}`);
  } finally {
    stop();
    process.off('exit', stop);
  }
}

/** Runs a program to its end, and gives its last line of output. */
export async function runProgram(
  program: Program,
  args: string[],
  onProgress?: (line: string) => void,
): Promise<string> {
  let last = '';
  for await (const lines of outputLines(program, args)) {
    last = lines.findLast((line) => line.trim())?.trim() ?? last;
    onProgress?.(last);
  }
  return last;
}
