import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  getDefaultStartDate,
  getStartDateOptions,
  MAX_TARGET_SHADE,
} from '../../engine/plan/planStart';
import { MINUTE_MS } from '../../engine/time';
import type { City } from '../../schemas/common';
import type { PlanLength } from '../../schemas/plan';
import { useForecast } from '../../state/forecast/useForecast';
import { useLocalForecast } from '../../state/forecast/useLocalForecast';
import type { PlanChoices } from '../../state/plan/planDraft';
import { useSettings } from '../../state/settings/useSettings';
import { useCurrentTime } from '../../state/useCurrentTime';

const DEFAULT_SHADE_GAIN = 2;

/** A null field takes its default, which follows the location, the time and the tan level. */
export interface PlanFormValues {
  destination: City | null;
  startDate: string | null;
  days: PlanLength;
  targetShade: number | null;
  prefersAfternoon: boolean;
}

const DEFAULT_VALUES: PlanFormValues = {
  destination: null,
  startDate: null,
  days: 5,
  targetShade: null,
  prefersAfternoon: false,
};

export type PlanFormState = ReturnType<typeof usePlanForm>;

/** The form with its defaults resolved. `tanLevel` must be below 10. */
export function usePlanForm(tanLevel: number) {
  const { control, setValue } = useForm({ defaultValues: DEFAULT_VALUES });
  const values = useWatch({ control, compute: (allValues: PlanFormValues) => allValues });
  const nowMs = useCurrentTime(5 * MINUTE_MS);
  const { manualLocation } = useSettings();
  const localForecast = useLocalForecast();

  const homeCity = manualLocation ?? localForecast.forecast?.nearestCity ?? null;
  const destination = values.destination ?? homeCity;
  const chosenForecast = useForecast(values.destination);
  const forecastState = values.destination ? chosenForecast : localForecast;
  const { forecast } = forecastState;

  const dates = useMemo(
    () =>
      forecast && {
        options: getStartDateOptions(forecast, nowMs),
        defaultDate: getDefaultStartDate(forecast, nowMs),
      },
    [forecast, nowMs],
  );
  // Midnight, or a destination in another time zone, can remove the chosen date from the options.
  const startDate =
    dates?.options.find(({ date }) => date === values.startDate)?.date ??
    dates?.defaultDate ??
    null;
  const targetShade =
    values.targetShade !== null && values.targetShade > tanLevel
      ? values.targetShade
      : Math.min(MAX_TARGET_SHADE, tanLevel + DEFAULT_SHADE_GAIN);

  const resolvedValues = { ...values, destination, startDate, targetShade };
  const choices: PlanChoices | null =
    destination && startDate ? { ...resolvedValues, destination, startDate } : null;

  return {
    setValue,
    values: resolvedValues,
    /** Null until there is a destination with a forecast. */
    choices,
    homeCity,
    hasLocation: values.destination !== null || localForecast.coordinates !== null,
    forecastState,
    dateOptions: dates?.options ?? null,
  };
}
