import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { convertPlanForecast } from '../../engine/session/locationForecast';
import { listLocationOptions, type LocationSource } from '../../engine/session/candidateLocations';
import { resolveSessionLocation } from '../../engine/session/sessionLocation';
import { useAppState } from '../AppStateContext';
import { useForecast } from '../forecast/useForecast';
import { useDeviceLocation } from '../location/useDeviceLocation';
import { useActivePlan } from '../plan/useActivePlan';
import { useSettings } from '../settings/useSettings';

export type SessionLocationState = ReturnType<typeof useSessionLocation>;

/** Where the user is in the sun, and the UV that time there is counted at. It works offline. */
export function useSessionLocation(nowMs: number) {
  const { forecastCache, deviceLocation } = useAppState();
  const { coordinates: phonePosition, status } = useDeviceLocation();
  const chosenCity = useSettings().manualLocation;
  const activePlan = useActivePlan();
  const planForecast = activePlan?.planForecast;
  const destination = activePlan?.today ? activePlan.plan.destination : null;
  const [selectedSource, selectSource] = useState<LocationSource | null>(null);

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
  const location = useMemo(() => {
    const planForecasts =
      destination && planForecast ? [{ ...destination, ...convertPlanForecast(planForecast) }] : [];
    const forecasts = [...cachedForecasts, ...planForecasts];
    return resolveSessionLocation({ ...evidence, forecasts, selectedSource, nowMs });
  }, [evidence, cachedForecasts, destination, planForecast, selectedSource, nowMs]);

  const isFetching = queries.some((query) => query.isFetching);
  return {
    location,
    /** The stored position can be from before a flight, so nothing is decided while locating. */
    isLoading: status === 'locating' || (location.status === 'noUvData' && isFetching),
    canChangeAnswer: listLocationOptions(evidence).length > 0,
    selectSource,
    refresh: () =>
      Promise.all([deviceLocation.updateLocation(), ...queries.map((query) => query.refresh())]),
  };
}
