import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { TABS } from '../constants/screens';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { useUnreadCount } from '../queries/notificationQueries';

const MAX_BADGE_COUNT = 99;
const TAB_ICONS = {
  [TABS.FEED]: 'newspaper',
  [TABS.OPPORTUNITIES]: 'compass',
  [TABS.ROSTERS]: 'people',
  [TABS.NOTIFICATIONS]: 'notifications',
  [TABS.ME]: 'person-circle',
};

function Tab({ name, isSelected, badgeCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('unreadTab', { name: label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={25}
          color={color}
        />
        {badgeCount > 0 ? (
          <View style={styles.badge}>
            <Text variant="badge" color="onPrimary" allowFontScaling={false} style={styles.label}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="badge"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const unreadCount = useUnreadCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          isSelected={index === state.index}
          badgeCount={name === TABS.NOTIFICATIONS ? unreadCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET_SIZE,
      height: TAB_BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
    },
    label: { fontSize: 11 },
    badge: {
      position: 'absolute',
      top: -3,
      left: 14,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.destructive,
    },
  });
