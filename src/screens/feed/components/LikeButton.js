import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useSetPostLike } from '../../../queries/postQueries';

export function LikeButton({ post: { id, isLiked, likeCount } }) {
  const { t } = useTranslation('feed');
  const setLike = useSetPostLike(id);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t('like', { count: likeCount })}
      onPress={() => setLike.mutate(!isLiked)}
      style={styles.button}
    >
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={22}
        color={isLiked ? 'accent' : 'secondary'}
      />
      {likeCount > 0 ? (
        <Text variant="label" color="secondary">
          {likeCount}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
