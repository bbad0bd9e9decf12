import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferenceStore } from '../store/preferenceStore';
import { createCatalogFormatters } from '../utils/catalog';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';
import { usePlatform } from './usePlatform';

/** Returns the date, number and catalog formatters for the user's language and units. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { locale } = usePlatform();
  const distanceUnit = usePreferenceStore((state) => state.distanceUnit) ?? locale.distanceUnit;

  return useMemo(
    () => ({
      distanceUnit,
      ...createDateFormatters(language, t),
      ...createNumberFormatters(distanceUnit, t),
      ...createCatalogFormatters(language),
    }),
    [distanceUnit, language, t],
  );
}
