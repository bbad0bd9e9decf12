import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { useAccount } from '../../../queries/accountQueries';
import { confirmAction } from '../../../store/overlayStore';
import { usePostAuthor } from '../hooks/usePostAuthor';

/** `onDelete` and `onBlock` are called once the user has confirmed. */
export function PostMenu({ post, onDelete, onReport, onBlock, onClose }) {
  const { t } = useTranslation('feed');
  const { name, openAuthor } = usePostAuthor(post);
  const isOwnPost = post.authorId === useAccount().id;

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete(post.id);
  }

  async function confirmBlock() {
    const isConfirmed = await confirmAction({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onBlock(post.authorId);
  }

  const canReport = !isOwnPost && !post.isReported;
  const canBlock = !isOwnPost && !post.company;
  const actions = [
    post.company
      ? { icon: 'business-outline', label: t('viewCompany'), onPress: openAuthor }
      : { icon: 'person-outline', label: t('viewProfile'), onPress: openAuthor },
    canReport && {
      icon: 'flag-outline',
      label: t('report.action'),
      onPress: () => onReport(post.id),
    },
    canBlock && {
      icon: 'ban-outline',
      label: t('block.action', { name }),
      isDestructive: true,
      onPress: confirmBlock,
    },
    post.canDelete && {
      icon: 'trash-outline',
      label: t('delete.action'),
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];

  return <ActionSheet title={t('postBy', { name })} actions={actions} onClose={onClose} />;
}
