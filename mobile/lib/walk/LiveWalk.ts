import { countedPosition } from '@sentier/core/activity/odometer';
import { isPaused } from '@sentier/core/activity/pauses';
import type { Fix, TrackEntry } from '@sentier/core/activity/track';
import type { Position } from '@sentier/core/geo/sphere';
import { prepareCourse, type Course } from '@sentier/core/guidance/course';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { guide, startGuidance, type GuidanceInput, type GuidanceState } from '@sentier/core/guidance/step';
import { breadcrumbsFrom, lineOf, withBreadcrumb, type Breadcrumbs } from './breadcrumbs';
import { openJournal, readBreadcrumbs, readOpenWalk, type Journal, type StoredWalk } from './journal';
import type { WalkPlan } from './plan';

/** Within this, the phone's clock and the fixes' are taken to agree. */
const CLOCK_SLACK_MS = 5000;
/** After a longer interruption the walker may well have driven home: what they did meanwhile is left out. */
const LONG_INTERRUPTION_MS = 15 * 60_000;

/** One walk: it runs each input through guidance and has it stored. It knows nothing of screens, sound or the receiver. */
export class LiveWalk {
  readonly plan: WalkPlan;
  readonly course: Course | null;
  state: GuidanceState;
  breadcrumbs: Breadcrumbs = breadcrumbsFrom([]);
  /** False while the phone's storage refuses the walk. It is then held in memory, and guidance goes on. */
  isSaved = true;

  private readonly journal: Journal | null;
  private fromPocket: boolean;
  private newestFixMs: number | null;
  private clockAheadMs = 0;
  private saving = Promise.resolve();

  private constructor(stored: StoredWalk, isStored: boolean) {
    const { plan, checkpoint, tail } = stored;
    this.plan = plan;
    this.course = plan.route && prepareCourse(plan.route);
    this.state = tail.reduce((state, entry) => guide(this.course, state, entry).state, checkpoint.state);
    this.journal = plan.simulated ? null : openJournal(stored, isStored);
    this.fromPocket = checkpoint.fromPocket;
    this.newestFixMs = this.state.position?.timeMs ?? null;
  }

  static begin(plan: WalkPlan): LiveWalk {
    const checkpoint = { state: startGuidance(plan.activity, plan.startedAtMs), fromPocket: false };
    const walk = new LiveWalk({ plan, checkpoint, entryCount: 0, tail: [] }, false);
    walk.run([]);
    return walk;
  }

  /** The walk that an earlier run of the app left open, as it stood after its last stored fix. */
  static async restore(): Promise<LiveWalk | null> {
    const stored = await readOpenWalk();
    return stored && new LiveWalk(stored, true);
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
  noteSource(fromPocket: boolean): void {
    if (fromPocket === this.fromPocket) return;
    if (this.state.position) this.skipGap();
    this.fromPocket = fromPocket;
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
    const dropped: Position[] = [];
    const events = entries.flatMap((entry) => {
      const stepEvents = this.step(entry);
      const counted = countedPosition(this.state.odometer);
      const crumbs = counted ? withBreadcrumb(this.breadcrumbs, counted) : this.breadcrumbs;
      if (counted && crumbs !== this.breadcrumbs) dropped.push(counted);
      this.breadcrumbs = crumbs;
      return stepEvents;
    });
    if (this.journal) {
      const checkpoint = { state: this.state, fromPocket: this.fromPocket };
      this.saving = this.journal(entries, dropped, checkpoint).then((isSaved) => {
        this.isSaved = isSaved;
      });
    }
    return events;
  }
}
