/** Attaches the invites that wait for `user.email` to the new account. */
export async function claimEmailInvites({ database }, user) {
  await database('memberships')
    .where({ invitedEmail: user.email, userId: null })
    .update({ userId: user.id });
}
