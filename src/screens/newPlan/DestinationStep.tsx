import { CityRow, CitySearchPanel } from '../../components/citySearch/CitySearchPanel';
import { ListGroup } from '../../components/ui/ListGroup';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import type { City } from '../../schemas/common';

interface DestinationStepProps {
  homeCity: City | null;
  onSelect: (city: City) => void;
  onBack: () => void;
}

export function DestinationStep({ homeCity, onSelect, onBack }: DestinationStepProps) {
  useAndroidBackHandler(onBack);
  return (
    <ScreenFrame header={<ScreenHeader title="Where to?" onBack={onBack} />}>
      <CitySearchPanel autoFocus onSelect={onSelect}>
        {homeCity && (
          <ListGroup>
            <CityRow city={homeCity} onSelect={onSelect} />
          </ListGroup>
        )}
      </CitySearchPanel>
    </ScreenFrame>
  );
}
