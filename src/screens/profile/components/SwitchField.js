import { RowGroup, SwitchRow } from '../../../components';

/** A form input that is one switch in its own card. */
export function SwitchField({ title, subtitle, value, onChange }) {
  return (
    <RowGroup>
      <SwitchRow title={title} subtitle={subtitle} value={value} onChange={onChange} />
    </RowGroup>
  );
}
