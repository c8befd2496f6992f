import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { clockAfterFix, NO_CLOCK } from '@sentier/core/activity/clock';
import { isUsable, type Fix } from '@sentier/core/activity/track';
import { prepareCourse } from '@sentier/core/guidance/course';
import type { ActivityKind } from '@sentier/core/route/model';
import type { Config } from '../config';
import { readRouteLine } from '../importing/routeLine';
import { readRecording } from './recording';
import { replayLines } from './replayLines';
import { surveyOf } from './survey';

type Report = (line: string) => void;

const WRITE_AT_CHARS = 65_536;

async function readNamed<T>(file: string, read: (file: string) => Promise<T>): Promise<T> {
  try {
    return await read(file);
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new Error(`${file}: ${code === 'ENOENT' ? 'no such file' : message}`, { cause });
  }
}

function countLate(fixes: Fix[]): number {
  let clock = NO_CLOCK;
  return fixes.filter(isUsable).filter((fix) => {
    const read = clockAfterFix(clock, fix);
    clock = read.clock;
    return read.timeMs === null;
  }).length;
}

export async function replayFiles(
  { route, walk, activity }: { route: string; walk: string; activity: ActivityKind },
  config: Config,
  output: Writable,
  report: Report,
): Promise<void> {
  const geometry = await readNamed(route, readRouteLine);
  const fixes = await readNamed(walk, readRecording);
  const late = countLate(fixes);
  if (late > 0)
    report(
      `${walk}: ${late} of ${fixes.length} fixes are older than one before them or repeat its time, and are ignored`,
    );
  const course = prepareCourse({ geometry, ...(await surveyOf(geometry, config, report)) });

  let text = '';
  for (const line of replayLines(course, activity, fixes)) {
    text += `${JSON.stringify(line)}\n`;
    if (text.length < WRITE_AT_CHARS && !('summary' in line)) continue;
    if (!output.write(text)) await once(output, 'drain');
    text = '';
  }
}
