import { countedPosition } from '@sentier/core/activity/odometer';
import { isPaused } from '@sentier/core/activity/pauses';
import type { Fix, TrackEntry } from '@sentier/core/activity/track';
import type { Position } from '@sentier/core/geo/sphere';
import { prepareCourse, type Course } from '@sentier/core/guidance/course';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { guide, startGuidance, type GuidanceInput, type GuidanceState } from '@sentier/core/guidance/step';
import { viewOf } from '@sentier/core/guidance/view';
import { breadcrumbsFrom, lineOf, withBreadcrumb, type Breadcrumbs } from './breadcrumbs';
import { openJournal, readBreadcrumbs, readEntries, readOpenWalk, type Journal } from './journal';
import type { WalkPlan } from './plan';

/** Within this, the phone's clock and the fixes' are taken to agree. */
const CLOCK_SLACK_MS = 5000;
/** After a longer interruption the walker may well have driven home: what they did meanwhile is left out. */
const LONG_INTERRUPTION_MS = 15 * 60_000;

/** Whether the engine can show a stored state, and take a fix from it. */
function isWorkable(course: Course | null, state: GuidanceState): boolean {
  try {
    const fix = { type: 'fix', lat: 0, lng: 0, ...state.position, accuracyM: 5 } as const;
    const after = guide(course, state, { ...fix, timeMs: state.nowMs + 1000 }).state;
    return Number.isFinite(after.nowMs + viewOf(course, after).totals.distanceM);
  } catch {
    return false;
  }
}

/** One walk: it runs each input through guidance and has it stored. It knows nothing of screens, sound or the receiver. */
export class LiveWalk {
  readonly course: Course | null;
  state: GuidanceState;
  breadcrumbs: Breadcrumbs = breadcrumbsFrom([]);
  /** False while the phone's storage refuses the walk. It is then held in memory, and guidance goes on. */
  isSaved = true;

  private journal: Journal | null = null;
  private isBackground = false;
  private newestFixMs: number | null = null;
  private clockAheadMs = 0;
  private saving = Promise.resolve();

  private constructor(readonly plan: WalkPlan) {
    this.course = plan.route && prepareCourse(plan.route);
    this.state = startGuidance(plan.activity, plan.startedAtMs);
  }

  static begin(plan: WalkPlan): LiveWalk {
    const walk = new LiveWalk(plan);
    if (!plan.simulated) walk.journal = openJournal(plan, null);
    walk.run([]);
    return walk;
  }

  /** The walk that an earlier run of the app left open. With no checkpoint to start from, its whole track is replayed. */
  static async restore(): Promise<LiveWalk | null> {
    const stored = await readOpenWalk();
    if (!stored) return null;
    const { plan, checkpoint, isBackground } = stored;
    const walk = new LiveWalk(plan);
    const { state, entryCount } =
      checkpoint && isWorkable(walk.course, checkpoint.state) ? checkpoint : { ...walk, entryCount: 0 };
    const entries = await readEntries(plan.id, entryCount);
    walk.state = entries.reduce((before, entry) => guide(walk.course, before, entry).state, state);
    walk.journal = openJournal(plan, entryCount + entries.length);
    walk.isBackground = isBackground;
    walk.newestFixMs = walk.state.position?.timeMs ?? null;
    return walk;
  }

  /** Puts back the line walked before a restore. It grows with the walk, so nothing waits for it. Call it before any fix. */
  async loadBreadcrumbs(): Promise<void> {
    const earlier = await readBreadcrumbs(this.plan.id);
    this.breadcrumbs = breadcrumbsFrom([...earlier, ...lineOf(this.breadcrumbs)]);
  }

  /** The time by the fixes' clock, which is not the phone's when that is set wrong or the walk is simulated. */
  nowMs(): number {
    return Date.now() - this.clockAheadMs;
  }

  isStale(): boolean {
    return this.nowMs() - this.state.nowMs > LONG_INTERRUPTION_MS;
  }

  /** Takes a batch as the system gives it: late, in any order, and with repeats. */
  takeFixes(batch: Fix[]): GuidanceEvent[] {
    const isFirstBatch = this.newestFixMs === null;
    const entries: TrackEntry[] = [];
    for (const fix of [...batch].sort((a, b) => a.timeMs - b.timeMs)) {
      if (fix.timeMs <= (this.newestFixMs ?? -Infinity)) continue;
      this.newestFixMs = fix.timeMs;
      // A receiver starts by repeating where it last was, perhaps hours ago.
      if (isFirstBatch && fix.timeMs < this.plan.startedAtMs - CLOCK_SLACK_MS) continue;
      entries.push({ type: 'fix', ...fix });
    }
    if (entries.length === 0) return [];
    const aheadMs = Date.now() - entries[entries.length - 1].timeMs;
    this.clockAheadMs = Math.abs(aheadMs) > CLOCK_SLACK_MS ? aheadMs : 0;
    return this.run(entries);
  }

  tick(): GuidanceEvent[] {
    return this.step({ type: 'tick', timeMs: this.nowMs() });
  }

  press(type: 'pause' | 'resume', timeMs = this.nowMs()): void {
    if (isPaused(this.state.odometer.pauses) !== (type === 'pause')) this.run([{ type, timeMs }]);
  }

  /** Leaves out of the figures the time since the last input, and any change of height across it. */
  skipGap(): void {
    if (isPaused(this.state.odometer.pauses)) return;
    this.press('pause', this.state.nowMs);
    this.press('resume');
  }

  /** On iOS the background task's heights are some 50 m above the others, which must not count as a climb. */
  setSource(isBackground: boolean): void {
    if (isBackground === this.isBackground) return;
    if (this.state.position) this.skipGap();
    this.isBackground = isBackground;
    this.run([]);
  }

  /** Stores whatever is not stored yet, and says whether that worked. */
  async flush(): Promise<boolean> {
    this.run([]);
    await this.saving;
    return this.isSaved;
  }

  private step(input: GuidanceInput): GuidanceEvent[] {
    const { state, events } = guide(this.course, this.state, input);
    this.state = state;
    return events;
  }

  private run(entries: TrackEntry[]): GuidanceEvent[] {
    const added: Position[] = [];
    const events = entries.flatMap((entry) => {
      const stepEvents = this.step(entry);
      const counted = countedPosition(this.state.odometer);
      const breadcrumbs = counted ? withBreadcrumb(this.breadcrumbs, counted) : this.breadcrumbs;
      if (counted && breadcrumbs !== this.breadcrumbs) added.push(counted);
      this.breadcrumbs = breadcrumbs;
      return stepEvents;
    });
    const saving = this.journal?.(entries, added, { state: this.state, fromPocket: this.isBackground });
    if (saving) this.saving = saving.then((isSaved) => void (this.isSaved = isSaved));
    return events;
  }
}
