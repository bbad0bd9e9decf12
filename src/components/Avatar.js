import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../constants/tokens';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\d]/u.test(word));
  return words
    .slice(0, 2)
    .map(([initial]) => initial.toUpperCase())
    .join('');
}

function getAvatarColor(name) {
  const codeSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

/** A circle for a `user` summary, a rounded square for a `company` summary. */
export function Avatar({ user, company, size = 44 }) {
  const name = company?.name ?? user.displayName;
  const fileKey = company ? company.logoKey : user.photoKey;
  const initials = getInitials(name);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: company ? size / 4 : size / 2,
    backgroundColor: getAvatarColor(name),
  };

  return (
    <View aria-hidden style={[styles.avatar, frameStyle]}>
      {initials ? (
        <Text
          variant="bodyStrong"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={company ? 'business' : 'person'} size={size / 2} color="onPrimary" />
      )}
      {fileKey ? (
        <RemoteImage fileKey={fileKey} isThumbnail style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
