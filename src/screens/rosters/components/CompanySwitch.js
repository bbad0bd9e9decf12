import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { ContextSwitchSheet } from '../../settings/components/ContextSwitchSheet';

export function CompanySwitch({ company }) {
  const { t } = useTranslation('rosters');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('company.switch', { companyName: company.name })}
        hitSlop={SPACING.lg}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" color="secondary" numberOfLines={1} style={styles.name}>
          {company.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen ? <ContextSwitchSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
