import { formatDate } from '../../components/format/dateFormat';
import type { BadgeStatus } from '../../engine/history/passport';
import type { BadgeCode } from '../../schemas/badge';

interface BadgeText {
  name: string;
  description: string;
  /** What the progress counts. A badge that one event unlocks has none. */
  unit?: string;
}

const PLAN_NOTE = 'Rest days count, so take them whenever you need to.';
const MINUTES_NOTE = 'There’s no deadline: they add up over as many weeks as you like.';

export const BADGE_TEXTS: Record<BadgeCode, BadgeText> = {
  first_session: { name: 'First Session', description: 'For your first guided session.' },
  first_plan: {
    name: 'First Plan',
    description: 'For your first plan, built around the forecast.',
  },
  early_bird: {
    name: 'Early Bird',
    description: 'For a session started before 9 in the morning, ahead of the strongest sun.',
  },
  spf_hero: {
    name: 'SPF Hero',
    description: 'For wearing sunscreen in ten sessions.',
    unit: 'sessions',
  },
  streak_7: {
    name: '7-Day Streak',
    description: 'For a streak of seven session days. Planned rest days never break it.',
    unit: 'days',
  },
  target_shade: {
    name: 'Target Shade',
    description:
      'For a check-in at your plan’s target shade. Skin sets its own pace, so don’t hurry it.',
  },
  plan_3_done: {
    name: '3-Day Plan Done',
    description: `For a 3-day plan with no missed day. ${PLAN_NOTE}`,
    unit: 'days',
  },
  plan_5_done: {
    name: '5-Day Plan Done',
    description: `For a 5-day plan with no missed day. ${PLAN_NOTE}`,
    unit: 'days',
  },
  plan_7_done: {
    name: '7-Day Plan Done',
    description: `For a 7-day plan with no missed day. ${PLAN_NOTE}`,
    unit: 'days',
  },
  minutes_60: {
    name: '60 Total Minutes',
    description: `For 60 guided minutes in all. ${MINUTES_NOTE}`,
    unit: 'min',
  },
  minutes_300: {
    name: '300 Total Minutes',
    description: `For 300 guided minutes in all. ${MINUTES_NOTE}`,
    unit: 'min',
  },
  check_ins_5: {
    name: '5 Check-ins',
    description: 'For checking on your skin on five mornings.',
    unit: 'check-ins',
  },
};

/** The unlock date, or the progress while locked, such as "3 of 10 sessions". */
export function describeBadgeStatus({ code, unlockDate, current, target }: BadgeStatus): string {
  if (unlockDate) return formatDate(unlockDate, 'dayMonthYear');
  if (code === 'target_shade' && current > 0) return `Shade ${current} of ${target}`;
  const { unit } = BADGE_TEXTS[code];
  return unit ? `${current} of ${target} ${unit}` : 'Not yet';
}

export function getBadgeLabel(badge: BadgeStatus): string {
  const state = badge.unlockDate ? 'unlocked' : 'locked,';
  return `${BADGE_TEXTS[badge.code].name}, ${state} ${describeBadgeStatus(badge)}`;
}
