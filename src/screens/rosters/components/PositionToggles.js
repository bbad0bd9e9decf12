import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, SwitchRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { POSITIONS } from '../../../utils/catalog';

const COMMON_POSITION_COUNT = 6;
const POSITION_CODES = POSITIONS.map(({ code }) => code);

/** A form input for a list of position codes. It starts with the common and the chosen ones. */
export function PositionToggles({ value, onChange }) {
  const { t } = useTranslation('rosters');
  const { formatCertification } = useFormat();
  const [visibleCodes, setVisibleCodes] = useState(() =>
    POSITION_CODES.filter((code, index) => index < COMMON_POSITION_COUNT || value.includes(code)),
  );

  function toggleCode(toggledCode, isSelected) {
    onChange(
      POSITION_CODES.filter((code) => (code === toggledCode ? isSelected : value.includes(code))),
    );
  }

  return (
    <>
      <RowGroup>
        {visibleCodes.map((code) => (
          <SwitchRow
            key={code}
            title={formatCertification(code)}
            subtitle={code}
            value={value.includes(code)}
            onChange={(isSelected) => toggleCode(code, isSelected)}
          />
        ))}
      </RowGroup>
      {visibleCodes.length < POSITION_CODES.length ? (
        <Button
          variant="link"
          label={t('membership.showAll', { count: POSITION_CODES.length })}
          onPress={() => setVisibleCodes(POSITION_CODES)}
        />
      ) : null}
    </>
  );
}
