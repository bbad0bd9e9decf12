import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';

/** A Section that shows its first `collapsedCount` items until expanded; nothing without items. */
export function CollapsibleSection({ items, renderItem, collapsedCount, footer, ...headerProps }) {
  const { t } = useTranslation('assignments');
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const toggleAction = {
    label: t(isExpanded ? 'assignment.showFewer' : 'assignment.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section {...headerProps} action={items.length > collapsedCount ? toggleAction : undefined}>
      <RowGroup>{(isExpanded ? items : items.slice(0, collapsedCount)).map(renderItem)}</RowGroup>
      {footer}
    </Section>
  );
}
