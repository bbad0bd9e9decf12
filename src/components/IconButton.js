import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'text', isOutlined, isDisabled, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isOutlined && styles.outlined, isDisabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} size={isOutlined ? 22 : 24} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: {
      borderRadius: RADIUS.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    disabled: { opacity: 0.35 },
  });
