import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Icon,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { setPreferences, usePreferenceStore } from '../../../store/preferenceStore';

function ChecklistStep({ step: { code, isDone }, action: { icon, hint, onPress } }) {
  const { t } = useTranslation('readiness');
  if (isDone) {
    return (
      <ListRow
        leading={<IconTile icon="checkmark" tone="success" />}
        title={t(`checklist.${code}.title`)}
        titleColor="muted"
        subtitle={t('checklist.done')}
        subtitleColor="success"
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={t(`checklist.${code}.title`)}
      subtitle={hint ?? t(`checklist.${code}.hint`)}
      onPress={onPress}
    />
  );
}

/**
 * Shows the next step and expands to all of them. It renders nothing once every step is done,
 * or once it was hidden for `ownerId`, the user or company that it belongs to.
 * @param {{ actions: Record<string, { icon: string, hint?: string, onPress?: () => void }> }} props
 *   By step code.
 */
export function Checklist({ ownerId, title, steps = [], actions }) {
  const { t } = useTranslation('readiness');
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenIds = usePreferenceStore((state) => state.hiddenChecklistIds);
  const openSteps = steps.filter(({ isDone }) => !isDone);
  if (openSteps.length === 0 || hiddenIds.includes(ownerId)) return null;

  const doneCount = steps.length - openSteps.length;
  const progress = t('checklist.progress', { doneCount, stepCount: steps.length });

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row>
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
          </Column>
          <Text variant="secondary">{progress}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
        <ProgressBar
          label={progress}
          segments={[{ value: doneCount, color: 'success' }]}
          total={steps.length}
        />
      </Touchable>
      {(isExpanded ? steps : openSteps.slice(0, 1)).map((step) => (
        <ChecklistStep key={step.code} step={step} action={actions[step.code]} />
      ))}
      {isExpanded ? (
        <Button
          variant="link"
          label={t('checklist.hide')}
          onPress={() => setPreferences({ hiddenChecklistIds: [...hiddenIds, ownerId] })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  header: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
});
