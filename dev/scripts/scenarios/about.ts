import type { Scenario } from '../screenshots/Scenario';

export const scenarios: Scenario[] = ['method', 'privacy', 'terms', 'credits'].map((topic) => ({
  name: `about-${topic}`,
  route: `/about/${topic}`,
}));
