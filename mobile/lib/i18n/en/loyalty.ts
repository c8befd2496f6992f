import type { LoyaltyProblem } from '@sentier/core/api/loyalty';

export const loyalty = {
  title: 'Loyalty points',
  link: 'Link loyalty account',
  pitch: 'Earn points as you go',
  rule: 'One hour of sport earns {{perHour}} points, up to {{cap}} a day. Exchange them for rewards on the programme’s own page.',
  demo: 'Demo programme',
  demoHint: 'No retailer is behind it, and its points are worth nothing.',
  member: 'Member ID {{memberId}}',
  noBalance: 'Balance unavailable for now',
  rewards: 'See rewards',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink your loyalty account?',
  unlinkHint: 'You keep your points. Activities that start from now on will earn none.',
  problems: {
    loyalty_unavailable: 'Linking is unavailable on this server.',
    provider_down: 'The loyalty programme is not working. Try again later.',
    link_failed: 'The loyalty programme did not confirm your sign-in. Try again.',
    member_taken: 'This loyalty account is already linked to another Sentier account.',
  } satisfies Record<LoyaltyProblem, string>,
};
