import type { Tone } from '../../lib/theme';

/** Text and ground colours that go together, at 4.5:1 or better. */
export const MOODS = {
  neutral: { tone: 'ink', ground: 'neutralTint' },
  plain: { tone: 'ink', ground: 'surface' },
  info: { tone: 'link', ground: 'linkTint' },
  success: { tone: 'success', ground: 'successTint' },
  warning: { tone: 'action', ground: 'actionTint' },
  danger: { tone: 'danger', ground: 'dangerTint' },
} satisfies Record<string, { tone: Tone; ground: Tone }>;

export type Mood = keyof typeof MOODS;
