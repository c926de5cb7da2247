import { formatInTimeZone } from '@chukta/core';
import { compact, uniqBy } from 'es-toolkit';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { useCompany } from '@/db/company-scope';

import { getTimeZoneName } from './followup-text';

/** Hermes cannot list the time zones. */
const CITIES_BY_REGION = {
  Asia: ['Kolkata', 'Kathmandu', 'Dhaka', 'Colombo', 'Karachi', 'Dubai', 'Riyadh', 'Bangkok', 'Singapore', 'Tokyo'],
  Australia: ['Perth', 'Adelaide', 'Brisbane', 'Sydney'],
  Pacific: ['Auckland'],
  Africa: ['Nairobi', 'Johannesburg', 'Cairo', 'Lagos'],
  Europe: ['Istanbul', 'Athens', 'Berlin', 'London'],
  America: ['Sao_Paulo', 'New_York', 'Chicago', 'Mexico_City', 'Denver', 'Los_Angeles'],
};

const COMMON_TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(([region, cities]) =>
  cities.map((city) => `${region}/${city}`),
);

/** Offers `currentTimeZone`, the device's zone and the common ones. */
export function useTimeZoneOptions(currentTimeZone: string): Option<string>[] {
  const { t } = useTranslation();
  const { today } = useCompany();

  return useMemo(() => {
    const options = compact([currentTimeZone, getCalendars()[0].timeZone, ...COMMON_TIME_ZONES]).map((value) => ({
      value,
      label: `${getTimeZoneName(t, value)} (${formatInTimeZone(today, value, 'O')})`,
    }));
    return uniqBy(options, ({ label }) => label);
  }, [t, today, currentTimeZone]);
}
