import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { type ListPoint, PointList } from '../../components/ui/PointList';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SurfaceCard } from '../../components/ui/SurfaceCard';

const CARE_POINTS: ListPoint[] = [
  {
    icon: 'umbrella-outline',
    title: 'Stay out of the sun',
    detail: 'Keep burned skin covered until it has healed.',
  },
  {
    icon: 'snow-outline',
    title: 'Cool it',
    detail: 'A cool shower or a damp towel, then aftersun. No ice.',
  },
  { icon: 'water-outline', title: 'Drink water', detail: 'A burn draws fluid to the skin.' },
];

export function DoctorNotice() {
  return (
    <NoticeBanner
      tone="danger"
      icon="medkit-outline"
      title="When to see a doctor"
      message="Get medical help today if your skin is blistered or swollen, or if you have a fever, chills, a headache, or feel dizzy or sick."
    />
  );
}

export function BurnAdvice() {
  return (
    <SectionBlock title="Look after it">
      <SurfaceCard>
        <PointList points={CARE_POINTS} />
      </SurfaceCard>
    </SectionBlock>
  );
}
