import { useState } from 'react';
import { Chip, ChipRow, Field } from '../../../components';

// Each is written as its speakers write it, so the stored value reads the same in every locale.
const COMMON_LANGUAGES = [
  'English',
  'Español',
  'Mixteco',
  'Diné bizaad',
  'Français',
  'Português',
  'ASL',
];

/** A form input for the list of spoken languages. */
export function LanguagesField({ label, error, value, onChange }) {
  const [languages] = useState(() => [...new Set([...value, ...COMMON_LANGUAGES])]);

  function toggleLanguage(language) {
    onChange(
      value.includes(language) ? value.filter((name) => name !== language) : [...value, language],
    );
  }

  return (
    <Field label={label} error={error} isOptional>
      <ChipRow>
        {languages.map((language) => (
          <Chip
            key={language}
            label={language}
            isSelected={value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
