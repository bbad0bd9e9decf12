import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, Text } from '../../../components';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { useStyles } from '../../../hooks/useStyles';
import { capitalizeText } from '../../../utils/text';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { NOTIFICATION_TYPES } from '../notificationTypes';

const DOT_SIZE = 10;

export const NotificationRow = memo(function NotificationRow({ notification, now }) {
  const { t } = useTranslation('notifications');
  const { formatAge } = useFormat();
  const styles = useStyles(createStyles);
  const openNotification = useOpenNotification();
  const { title, body, type, read, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_TYPES[type];
  const age = capitalizeText(formatAge(createdAt, now));

  return (
    <ListRow
      aria-label={[!read && t('unread'), title, body, age].filter(Boolean).join('. ')}
      leading={<IconTile icon={icon} tone={read ? 'neutral' : tone} />}
      title={title}
      titleColor={read ? 'secondary' : 'text'}
      subtitle={body}
      trailing={<View style={[styles.dot, !read && styles.unreadDot]} />}
      onPress={() => openNotification(notification)}
    >
      <Text variant="badge" color={read ? 'muted' : 'accent'} style={styles.age}>
        {age}
      </Text>
    </ListRow>
  );
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    age: { marginTop: SPACING.xs },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round },
    unreadDot: { backgroundColor: colors.brand },
  });
