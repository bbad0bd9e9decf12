import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, RowGroup, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount, useUpdateAccount } from '../../../queries/accountQueries';
import { setPreferences, usePreferenceStore } from '../../../store/preferenceStore';
import { MenuRow } from './MenuRow';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

function PreferenceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

export function PreferenceSection() {
  const { t } = useTranslation('settings');
  const { language } = useAccount();
  const { distanceUnit } = useFormat();
  const appearance = usePreferenceStore((state) => state.appearance);
  const accountUpdate = useUpdateAccount();
  const buildOptions = (group, values) =>
    values.map((value) => ({ value, label: t(`${group}.${value}`) }));

  return (
    <Section title={t('me.preferences')}>
      <RowGroup>
        <MenuRow
          icon="notifications-outline"
          title={t('notifications:settings.title')}
          screen={SCREENS.NOTIFICATION_SETTINGS}
        />
        <PreferenceRow
          icon="contrast-outline"
          title={t('appearance.title')}
          options={buildOptions('appearance', ['system', 'light', 'dark'])}
          value={appearance}
          onChange={(value) => setPreferences({ appearance: value })}
        />
        <PreferenceRow
          icon="language-outline"
          title={t('language.title')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => accountUpdate.mutate({ language: value })}
        />
        <PreferenceRow
          icon="navigate-outline"
          title={t('units.title')}
          options={buildOptions('units', ['mi', 'km'])}
          value={distanceUnit}
          onChange={(value) => setPreferences({ distanceUnit: value })}
        />
      </RowGroup>
    </Section>
  );
}
