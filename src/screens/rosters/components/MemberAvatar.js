import { Avatar } from '../../../components';

/** An invite by email has no user yet, so its initials come from the name on file. */
export function MemberAvatar({ member, size }) {
  return (
    <Avatar user={{ displayName: member.name, photoKey: member.user?.photoKey }} size={size} />
  );
}
