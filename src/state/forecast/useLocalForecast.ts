import type { Coordinates } from '../../schemas/common';
import { useAppState } from '../AppStateContext';
import type { LocationStatus } from '../location/loadDeviceLocation';
import { useDeviceLocation } from '../location/useDeviceLocation';
import { useLocalCoordinates } from '../location/useLocalCoordinates';
import { type ForecastState, useForecast } from './useForecast';

export interface LocalForecast extends ForecastState {
  /** The chosen city, or else the phone's last known position. */
  coordinates: Coordinates | null;
  locationStatus: LocationStatus;
}

/** The forecast that the Dashboard shows. */
export function useLocalForecast(): LocalForecast {
  const { deviceLocation } = useAppState();
  const { status } = useDeviceLocation();
  const coordinates = useLocalCoordinates();
  const forecastState = useForecast(coordinates);
  return {
    ...forecastState,
    coordinates,
    locationStatus: status,
    refresh: () => Promise.all([deviceLocation.updateLocation(), forecastState.refresh()]),
  };
}
