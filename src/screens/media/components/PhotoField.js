import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, FieldError, Icon, Text, Touchable } from '../../../components';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useUploads } from '../hooks/useUploads';
import { SourceSheet } from './SourceSheet';
import { UploadList } from './UploadList';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 34;

/**
 * A form input for a profile photo or, with `isLogo`, a company logo. `value` is a fileKey or null;
 * without one it shows the initials of `displayName`.
 */
export function PhotoField({ displayName = '', isLogo, value, onChange, onBusyChange, error }) {
  const { t } = useTranslation('media');
  const styles = useStyles(createStyles);
  const [isChoosing, setIsChoosing] = useState(false);
  const { uploads, isBusy, addAssets } = useUploads({
    onUploaded: ({ fileKey }) => onChange(fileKey),
    onBusyChange,
  });

  const textKey = isLogo ? 'logo' : 'photo';
  const label = t(value ? `${textKey}.change` : `${textKey}.add`);
  const subject = isLogo
    ? { company: { name: displayName, logoKey: value } }
    : { user: { displayName, photoKey: value } };
  const removeAction = {
    icon: 'trash-outline',
    label: t(`${textKey}.remove`),
    isDestructive: true,
    onPress: () => onChange(null),
  };

  return (
    <Column gap="sm">
      <Touchable
        aria-label={label}
        disabled={isBusy}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <View>
          <Avatar {...subject} size={AVATAR_SIZE} />
          <View style={styles.badge}>
            <Icon name="camera" size={16} color="onPrimary" />
          </View>
        </View>
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Touchable>
      <UploadList uploads={uploads} />
      {error ? <FieldError message={error} /> : null}
      {isChoosing ? (
        <SourceSheet
          title={label}
          extraAction={value && removeAction}
          onPick={addAssets}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: { alignSelf: 'center', alignItems: 'center', gap: SPACING.md },
    badge: {
      position: 'absolute',
      right: -SPACING.sm,
      bottom: -SPACING.xs,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: 3,
      borderColor: colors.background,
      backgroundColor: colors.primary,
    },
  });
