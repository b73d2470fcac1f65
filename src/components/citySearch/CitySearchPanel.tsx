import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { City } from '../../schemas/common';
import { useAppState } from '../../state/AppStateContext';
import { describeError } from '../describeError';
import { getCityName } from '../format/quantityFormat';
import { FlexColumn } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { TextField } from '../ui/TextField';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 80;

interface CitySearchPanelProps {
  onSelect: (city: City) => void;
  autoFocus?: boolean;
  /** Shown while the field is empty. */
  children?: ReactNode;
}

export function CitySearchPanel({ onSelect, autoFocus, children }: CitySearchPanelProps) {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <FlexColumn>
      <TextField
        label="City, island or beach"
        icon="search"
        placeholder="Cancún, Bali, Sydney…"
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        accessory={
          text !== '' && (
            <IconButton
              icon="close-circle"
              accessibilityLabel="Clear search"
              color="secondaryText"
              background={null}
              onPress={() => setText('')}
            />
          )
        }
      />
      {query.length < MIN_QUERY_LENGTH ? (
        children
      ) : (
        <CityResults query={query} onSelect={onSelect} />
      )}
    </FlexColumn>
  );
}

function CityResults({ query, onSelect }: { query: string; onSelect: (city: City) => void }) {
  const { api } = useAppState();
  const {
    data: cities,
    error,
    refetch,
  } = useQuery({
    queryKey: ['cities', query],
    queryFn: () => api.searchCities(query),
    placeholderData: keepPreviousData,
  });

  if (error) {
    const retryAction = { label: 'Try again', onPress: () => void refetch() };
    return (
      <NoticeBanner
        tone="warning"
        icon="cloud-offline-outline"
        message={describeError(error)}
        action={retryAction}
      />
    );
  }
  if (!cities) return <SkeletonBlock height={180} />;
  if (cities.length === 0) {
    return (
      <NoticeBanner
        icon="map-outline"
        title="No place by that name"
        message="Check the spelling or try the nearest town. UV barely changes over a few kilometres."
      />
    );
  }
  return (
    <ListGroup>
      {cities.map((city) => (
        <CityRow key={`${city.label}-${city.lat}-${city.lon}`} city={city} onSelect={onSelect} />
      ))}
    </ListGroup>
  );
}

export function CityRow({ city, onSelect }: { city: City; onSelect: (city: City) => void }) {
  const name = getCityName(city.label);
  const region = city.label.slice(name.length + 1).trim();
  return (
    <ListRow
      icon="location-outline"
      title={name}
      subtitle={region === '' ? undefined : region}
      onPress={() => onSelect(city)}
    />
  );
}
