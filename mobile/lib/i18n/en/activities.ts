import type { PointsReason } from '@sentier/core/activity/award';
import type { ActivityProblem } from '@sentier/core/api/activities';

export const activities = {
  history: 'Activity history',
  stats: 'Your stats',
  none: 'Your stats start with your first hike.',
  emptyHistory: 'No activities yet',
  emptyHistoryHint: 'Each outing that you finish is listed here.',
  count: 'Activities',
  movingTime: 'Moving time',
  pointsEarned: 'Points earned',
  phoneOnly: 'On this phone only',
  partial: 'Activities from other devices may be missing.',
  refused: 'The server did not take your activity, which stays on this phone. {{reason}}',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  noPoints: 'No points',
  credited: 'Credited',
  pending: 'Waiting to sync',
  reasons: {
    too_short: 'Points start at {{minutes}} minutes of moving time.',
    implausible:
      'An average speed of {{kmh}} km/h is implausible: the limit for this activity is {{maxKmh}} km/h.',
    not_linked: 'Activities earn points once a loyalty account is linked.',
    before_link: 'This activity started before your loyalty account was linked.',
    in_future: 'This activity is dated in the future. Check your phone’s clock.',
    too_old: 'This activity reached the server more than {{days}} days after it started.',
    overlap: 'Another activity at the same time has already earned points.',
    daily_cap: 'You have reached the limit of {{cap}} points a day.',
    provider_refused: 'The loyalty programme refused these points. Check your loyalty account.',
  } satisfies Record<PointsReason, string>,
  fields: { track: 'GPS track' },
  problems: { activity_id_taken: 'It belongs to another account.' } satisfies Record<ActivityProblem, string>,
};
