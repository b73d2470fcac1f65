import { type ListPoint, PointList } from '../../components/ui/PointList';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { SPACING } from '../../constants/metrics';
import { RampIllustration } from './RampIllustration';

const PLAN_BENEFITS: ListPoint[] = [
  {
    icon: 'partly-sunny-outline',
    title: 'The gentler hours, each day',
    detail: 'A window from the UV forecast, with minutes and SPF for your skin.',
  },
  {
    icon: 'timer-outline',
    title: 'Guided sessions',
    detail: 'Hear when to turn over, reapply and stop.',
  },
  {
    icon: 'camera-outline',
    title: 'It backs off when you redden',
    detail: 'A morning photo adjusts the days ahead.',
  },
];

/** What a plan gives, for a user who has none. */
export function PlanIntroCard() {
  return (
    <SurfaceCard style={{ gap: SPACING.gutter }}>
      <RampIllustration />
      <PointList points={PLAN_BENEFITS} />
    </SurfaceCard>
  );
}
