import type { IconName } from '../../components/ui/IconGlyph';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import type { SkinWarning } from '../../engine/outlook/skinWarning';
import { useSkinWarning } from './useSkinWarning';

const BANNERS: Record<SkinWarning, { icon: IconName; title: string; message: string }> = {
  burnRest: {
    icon: 'flame-outline',
    title: 'Your skin needs rest',
    message: 'After a burn, stay in the shade today, whatever the UV.',
  },
  shade: {
    icon: 'umbrella-outline',
    title: 'Shade is best for you now',
    message: 'Type I skin burns within minutes in sun this strong.',
  },
  dailyLimit: {
    icon: 'hourglass-outline',
    title: 'You’ve had today’s sun',
    message: 'Your daily limit is used up, so stay in the shade, whatever the UV.',
  },
};

export function SkinWarningBanner({ conditions }: { conditions: CurrentConditions }) {
  const warning = useSkinWarning(conditions);
  return warning && <NoticeBanner tone="danger" {...BANNERS[warning]} />;
}
