export { notifyWaitingInvites as claimEmailInvites } from './notify.js';
