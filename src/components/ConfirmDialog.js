import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { useBackButton } from '../hooks/useBackButton';
import { useStyles } from '../hooks/useStyles';
import { Button } from './Button';
import { Text } from './Text';

/** Rendered by OverlayHost; open it with `confirmAction`. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive, close }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const cancel = () => close(false);
  useBackButton(cancel);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </ScrollView>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => close(true)}
        />
        <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={cancel} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: colors.scrim },
    dialog: {
      maxHeight: '85%',
      gap: SPACING.sm,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    text: { gap: SPACING.sm, paddingBottom: SPACING.md },
  });
