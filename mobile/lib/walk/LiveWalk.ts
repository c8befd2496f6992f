import { countedPosition } from '@sentier/core/activity/odometer';
import { isPaused } from '@sentier/core/activity/pauses';
import type { Fix, TrackEntry } from '@sentier/core/activity/track';
import type { Position } from '@sentier/core/geo/sphere';
import { prepareCourse, type Course } from '@sentier/core/guidance/course';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { guide, startGuidance, type GuidanceInput, type GuidanceState } from '@sentier/core/guidance/step';
import { elapsedSec, viewOf } from '@sentier/core/guidance/view';
import { breadcrumbsFrom, lineOf, withBreadcrumb, type Breadcrumbs } from './breadcrumbs';
import { newFixesIn } from './fixIntake';
import { openJournal, readBreadcrumbs, readEntries, readOpenWalk, type Journal } from './journal';
import type { WalkPlan } from './plan';

/** Within this, the phone's clock and the fixes' are taken to agree. */
const CLOCK_SLACK_MS = 5000;
/** Up to this, an interruption counts as any gap between fixes does. After it, the walker has probably gone home. */
const LONG_INTERRUPTION_MS = 3 * 3600_000;
/** Time enough to hear of a skipped stretch, stop, and take the phone out. */
const SKIP_SHOWN_MS = 3 * 60_000;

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
  /** The time of the last fix or press, by the receiver's clock. */
  lastEntryMs: number;

  private journal: Journal | null = null;
  private isBackground = false;
  private hasNewDatum = false;
  private readonly recentFixes: Fix[] = [];
  private skip: { skippedM: number; atMs: number } | null = null;
  private clockAheadMs = 0;
  private saving = Promise.resolve();

  private constructor(readonly plan: WalkPlan) {
    this.course = plan.route && prepareCourse(plan.route);
    this.state = startGuidance(plan.activity, plan.startedAtMs);
    this.lastEntryMs = plan.startedAtMs;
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
    const {
      state,
      entryCount,
      lastEntryMs = plan.startedAtMs,
    } = checkpoint && isWorkable(walk.course, checkpoint.state) ? checkpoint : { ...walk, entryCount: 0 };
    const entries = await readEntries(plan.id, entryCount);
    walk.state = entries.reduce((before, entry) => guide(walk.course, before, entry).state, state);
    walk.journal = openJournal(plan, entryCount + entries.length);
    walk.isBackground = isBackground;
    walk.lastEntryMs = entries[entries.length - 1]?.timeMs ?? lastEntryMs;
    newFixesIn(
      entries.filter((entry) => entry.type === 'fix'),
      walk.recentFixes,
    );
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

  elapsedSec(atMs: number): number {
    return elapsedSec(this.state, atMs);
  }

  isStale(): boolean {
    return this.nowMs() - this.lastEntryMs > LONG_INTERRUPTION_MS;
  }

  recentlySkippedM(): number | null {
    return this.skip && this.nowMs() - this.skip.atMs < SKIP_SHOWN_MS ? this.skip.skippedM : null;
  }

  takeFixes(batch: Fix[]): GuidanceEvent[] {
    // A receiver starts by repeating where it last was, perhaps hours ago.
    const isFirstBatch = this.recentFixes.length === 0 && !this.state.position;
    const sinceMs = isFirstBatch ? this.plan.startedAtMs - CLOCK_SLACK_MS : -Infinity;
    const fixes = newFixesIn(batch, this.recentFixes).filter(({ timeMs }) => timeMs >= sinceMs);
    if (fixes.length === 0) return [];
    const aheadMs = Date.now() - fixes[fixes.length - 1].timeMs;
    this.clockAheadMs = Math.abs(aheadMs) > CLOCK_SLACK_MS ? aheadMs : 0;
    return this.run(fixes.flatMap((fix) => this.entriesOf(fix)));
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
    this.press('pause', this.lastEntryMs);
    this.press('resume');
  }

  /** On iOS the background task's heights are some 50 m above the others, which must not count as a climb. */
  setSource(isBackground: boolean): void {
    if (isBackground === this.isBackground) return;
    this.hasNewDatum = this.state.position !== null;
    this.isBackground = isBackground;
    this.run([]);
  }

  /** Stores whatever is not stored yet, and says whether that worked. */
  async flush(): Promise<boolean> {
    this.run([]);
    await this.saving;
    return this.isSaved;
  }

  /** Heights start afresh after a pause, so one of no length stands between two datums. */
  private entriesOf(fix: Fix): TrackEntry[] {
    const { timeMs, lat, lng, accuracyM } = fix;
    const needsPause = this.hasNewDatum && !isPaused(this.state.odometer.pauses);
    this.hasNewDatum = false;
    if (!needsPause) return [{ type: 'fix', ...fix }];
    return [
      { type: 'fix', timeMs, lat, lng, accuracyM },
      { type: 'pause', timeMs },
      { type: 'resume', timeMs },
    ];
  }

  private step(input: GuidanceInput): GuidanceEvent[] {
    const { state, events } = guide(this.course, this.state, input);
    this.state = state;
    for (const event of events)
      if (event.type === 'skipped') this.skip = { skippedM: event.skippedM, atMs: input.timeMs };
    return events;
  }

  private run(entries: TrackEntry[]): GuidanceEvent[] {
    const added: Position[] = [];
    const events = entries.flatMap((entry) => {
      const stepEvents = this.step(entry);
      this.lastEntryMs = entry.timeMs;
      const counted = countedPosition(this.state.odometer);
      const breadcrumbs = counted ? withBreadcrumb(this.breadcrumbs, counted) : this.breadcrumbs;
      if (counted && breadcrumbs !== this.breadcrumbs) added.push(counted);
      this.breadcrumbs = breadcrumbs;
      return stepEvents;
    });
    const saving = this.journal?.(entries, added, {
      state: this.state,
      lastEntryMs: this.lastEntryMs,
      fromPocket: this.isBackground,
    });
    if (saving) this.saving = saving.then((isSaved) => void (this.isSaved = isSaved));
    return events;
  }
}
