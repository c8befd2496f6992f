import { turnDeg } from '@sentier/core/geo/sphere';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { isStillTrue, progressOf, viewOf } from '@sentier/core/guidance/view';
import { Platform, Vibration } from 'react-native';
import { create } from 'zustand';
import { CLIP_ASSETS } from '../../assets/voice';
import { createAnnouncer, type Announcement } from '../audio/announcer';
import { speaker } from '../audio/speaker';
import { language } from '../i18n';
import type { LiveWalk } from './LiveWalk';
import { compassPoint } from './wording';

const CLIPS = CLIP_ASSETS[language];
/** Three long pulses. Android takes waits and pulses in turn; iOS takes only the waits, and pulses for 400 ms. */
const ALERT_PULSES_MS = Platform.OS === 'ios' ? [0, 700, 700] : [0, 400, 300, 400, 300, 400];
/** On the way to the start, its direction is said again once it has changed by this much. */
const APPROACH_TURN_DEG = 90;

/** A `low` one gives way to a turn cue. Only what is not a warning can be muted. */
const TREATMENTS: Record<GuidanceEvent['type'], { priority: Announcement['priority']; canMute?: true }> = {
  off_route: { priority: 'high' },
  cue: { priority: 'normal', canMute: true },
  back_on_route: { priority: 'normal' },
  weak_gps: { priority: 'normal' },
  turned_around: { priority: 'normal', canMute: true },
  arrived: { priority: 'normal', canMute: true },
  moving_while_paused: { priority: 'normal' },
  skipped: { priority: 'low' },
  hazard: { priority: 'low' },
};

/** Lasts for one walk, so that none starts silent. */
export const useMuted = create<boolean>(() => false);

// One pulse tells the walker to look at the screen for what they could not hear.
const announcer = createAnnouncer(speaker, () => Vibration.vibrate());
let approachSaidDeg: number | null = null;

function clipsOf(event: GuidanceEvent): number[] {
  if (event.type === 'hazard') return [CLIPS[`hazard_${event.hazard}`]];
  if (event.type !== 'cue') return [CLIPS[event.type]];
  const cue = CLIPS[`${event.maneuver}_${event.inM}`];
  return event.then ? [cue, CLIPS[`then_${event.then}`]] : [cue];
}

function announcementOf(event: GuidanceEvent, walk: LiveWalk): Announcement {
  const { priority, canMute } = TREATMENTS[event.type];
  const stillTrue = (): boolean =>
    !(canMute && useMuted.getState()) && isStillTrue(walk.course, walk.state, event);
  const topic = event.type === 'hazard' ? `hazard at ${event.atM}` : event.type;
  return { topic, assets: clipsOf(event), priority, stillTrue };
}

/** The clip that the way to the start calls for now, if any. */
function approachClip({ course, state }: LiveWalk): number | null {
  const saidDeg = approachSaidDeg;
  if (!progressOf(state).approaching) {
    approachSaidDeg = null;
    return saidDeg === null ? null : CLIPS.route_reached;
  }
  const { wayBack, paused } = viewOf(course, state);
  if (!wayBack || paused) return null;
  if (saidDeg !== null && Math.abs(turnDeg(saidDeg, wayBack.bearingDeg)) < APPROACH_TURN_DEG) return null;
  approachSaidDeg = wayBack.bearingDeg;
  return CLIPS[`approach_${compassPoint(wayBack.bearingDeg)}`];
}

const remark = (topic: string, clip: number): Announcement => ({
  topic,
  assets: [clip],
  priority: 'normal',
  stillTrue: () => !useMuted.getState(),
});

/** Guidance goes on without a voice if this fails. */
export function prepareVoice(): Promise<void> {
  approachSaidDeg = null;
  useMuted.setState(false, true);
  return speaker.prepare(Object.values(CLIPS)).catch(() => undefined);
}

/** Lets the walker hear, before they put the phone away, whether the volume will do. */
export function sayStarted(): void {
  announcer.announce([remark('started', CLIPS.started)]);
}

export function sayEvents(events: GuidanceEvent[], walk: LiveWalk): void {
  const announcements = events.map((event) => announcementOf(event, walk));
  if (announcements.some(({ topic, stillTrue }) => topic === 'off_route' && stillTrue()))
    Vibration.vibrate(ALERT_PULSES_MS);
  const clip = approachClip(walk);
  if (clip !== null) announcements.push(remark('approach', clip));
  announcer.announce(announcements);
}

export function stopVoice(): void {
  announcer.stop();
}
