import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { isStillTrue } from '@sentier/core/guidance/view';
import { CLIP_ASSETS } from '../../assets/voice';
import { createAnnouncer, type Announcement } from '../audio/announcer';
import { speaker } from '../audio/speaker';
import { language } from '../i18n';
import type { LiveWalk } from './LiveWalk';

const CLIPS = CLIP_ASSETS[language];
const announcer = createAnnouncer(speaker);

function announcementOf(event: GuidanceEvent, walk: LiveWalk): Announcement {
  const stillTrue = (): boolean => isStillTrue(walk.course, walk.state, event);
  const announcement = { topic: event.type, urgent: event.type === 'off_route', stillTrue };
  if (event.type !== 'cue') return { ...announcement, assets: [CLIPS[event.type]] };
  const cue = CLIPS[`${event.maneuver}_${event.inM}`];
  return { ...announcement, assets: event.then ? [cue, CLIPS[`then_${event.then}`]] : [cue] };
}

/** Guidance goes on without a voice if this fails. */
export function prepareVoice(): Promise<void> {
  return speaker.prepare(Object.values(CLIPS)).catch(() => undefined);
}

/** Lets the walker hear, before they put the phone away, whether the volume will do. */
export function sayStarted(): void {
  announcer.announce([{ topic: 'started', assets: [CLIPS.started], urgent: false, stillTrue: () => true }]);
}

export function sayEvents(events: GuidanceEvent[], walk: LiveWalk): void {
  announcer.announce(events.map((event) => announcementOf(event, walk)));
}

export function stopVoice(): void {
  announcer.stop();
}
