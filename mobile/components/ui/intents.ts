import type { Tone } from '../../lib/theme';

/** Text and background colours that go together, at 4.5:1 or better. */
export const INTENTS = {
  neutral: { tone: 'ink', background: 'neutralTint' },
  plain: { tone: 'ink', background: 'surface' },
  info: { tone: 'link', background: 'linkTint' },
  success: { tone: 'success', background: 'successTint' },
  warning: { tone: 'action', background: 'actionTint' },
  danger: { tone: 'danger', background: 'dangerTint' },
} satisfies Record<string, { tone: Tone; background: Tone }>;

export type Intent = keyof typeof INTENTS;
