import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { convertPlanForecast } from '../../engine/session/placeForecast';
import { listPlaceOptions, type PlaceSource } from '../../engine/session/plausiblePlaces';
import { resolveSessionPlace } from '../../engine/session/sessionPlace';
import { useAppState } from '../AppStateContext';
import { useForecast } from '../forecast/useForecast';
import { useDeviceLocation } from '../location/useDeviceLocation';
import { useActivePlan } from '../plan/useActivePlan';
import { useRecords } from '../records/useRecords';
import { useSettings } from '../settings/useSettings';

export type SessionPlaceState = ReturnType<typeof useSessionPlace>;

/** Where the user is in the sun, and the UV that time there is counted at. It works offline. */
export function useSessionPlace(nowMs: number) {
  const { forecastCache, deviceLocation } = useAppState();
  const { coordinates: phonePosition, status } = useDeviceLocation();
  const chosenCity = useSettings().manualLocation;
  const activePlan = useActivePlan();
  const plan = activePlan?.today ? activePlan.plan : null;
  const planForecast = useRecords('planForecast').find(({ id }) => id === plan?.id);
  const destination = plan?.destination ?? null;
  const [selectedSource, selectSource] = useState<PlaceSource | null>(null);

  const queries = [useForecast(phonePosition), useForecast(chosenCity), useForecast(destination)];
  const cachedForecasts = useStore(forecastCache.store, ({ forecasts }) => forecasts);

  const evidence = useMemo(
    () => ({
      phonePosition,
      isPhonePositionCurrent: status === 'located',
      chosenCity,
      destination,
    }),
    [phonePosition, status, chosenCity, destination],
  );
  const place = useMemo(() => {
    const planForecasts =
      destination && planForecast ? [{ ...destination, ...convertPlanForecast(planForecast) }] : [];
    const forecasts = [...cachedForecasts, ...planForecasts];
    return resolveSessionPlace({ ...evidence, forecasts, selectedSource, nowMs });
  }, [evidence, cachedForecasts, destination, planForecast, selectedSource, nowMs]);

  const isFetching = queries.some((query) => query.isFetching);
  return {
    place,
    /** The stored position can be from before a flight, so nothing is decided while locating. */
    isLoading: status === 'locating' || (place.status === 'noUvData' && isFetching),
    hasOtherOptions: listPlaceOptions(evidence).length > 1,
    selectSource,
    refresh: () =>
      Promise.all([deviceLocation.updateLocation(), ...queries.map((query) => query.refresh())]),
  };
}
