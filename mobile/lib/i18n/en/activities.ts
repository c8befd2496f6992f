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
  points_one: '{{count, number}} point',
  points_other: '{{count, number}} points',
  noPoints: 'No points',
  credited: 'Credited',
  waiting: {
    network: 'Waiting to sync',
    signIn: 'Waiting for you to sign in',
    provider: 'Being credited',
  },
  signIn: 'Sign in to send it',
  notOnServer: 'This activity is no longer in your account. This phone keeps it until you delete it here.',
  summary: {
    title: 'Your outing',
    saved: 'Saved on this phone',
    total: 'Total time',
    speed: 'Average speed',
    kmh: '{{value}} km/h',
    simulated: 'This walk was simulated, so it is not saved and earns no points.',
    review: 'Leave a review',
    route: 'See the route',
    makeRoute: 'Make it a route',
    done: 'Done',
    missing: 'This outing was not found',
  },
  leftOut: {
    title: 'Not counted',
    vehicle: '{{distance}} in {{duration}}, at a speed that only a vehicle keeps up.',
    lift: '{{distance}} in {{duration}}, as steep and fast as only a lift goes. Its height is left out too.',
    no_signal: '{{duration}} with no GPS position. Only the time needed to cover the distance counts.',
    gps_jump: 'False GPS positions, which would have added {{distance}} or more.',
  },
  guest: {
    question_one: 'Is this outing yours?',
    question_other: 'Are these {{count}} outings yours?',
    hint_one:
      'It was made on this phone with nobody signed in: {{distance}}, on {{date}}. It counts for your account only if you add it.',
    hint_other:
      'They were made on this phone with nobody signed in: {{distance}} in all, the last on {{date}}. They count for your account only if you add them.',
    adopt: 'Add to my account',
    decline: 'Not mine',
    noPoints:
      'Made as a guest. An outing earns points for an account that had a loyalty account linked when it started.',
  },
  delete: {
    label: 'Delete this activity',
    question: 'Delete this activity?',
    none: 'Its figures and its track are deleted for good.',
    credited:
      'Its figures and its track are deleted for good. Your loyalty account keeps the {{points}}, which still count towards that day’s limit.',
    pending: 'Its figures and its track are deleted for good, and you lose the {{points}} not yet credited.',
    confirm: 'Delete',
    done: 'Activity deleted',
  },
  reasons: {
    too_short: 'Points start at {{minutes}} minutes of moving time.',
    implausible:
      'An average speed of {{kmh}} km/h is implausible: the limit for this activity is {{maxKmh}} km/h.',
    not_linked: 'No loyalty account was linked when this activity started.',
    before_link: 'This activity started before your loyalty account was linked.',
    in_future: 'Time that has not yet passed earns nothing. Check your phone’s clock.',
    too_old: 'This activity reached the server more than {{days}} days after it started.',
    overlap: 'Another activity at the same time has already earned points.',
    daily_cap: 'You have reached the limit of {{cap}} points a day.',
    provider_refused: 'The loyalty programme refused these points. Check your loyalty account.',
  } satisfies Record<PointsReason, string>,
  fields: { track: 'GPS track' },
  problems: { activity_id_taken: 'It belongs to another account.' } satisfies Record<ActivityProblem, string>,
};
