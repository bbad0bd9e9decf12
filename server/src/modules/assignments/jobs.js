import { releaseDepartedMembers } from './releaseDepartedMembers.js';

export const assignmentJobs = {
  releaseDepartedMembers: { schedule: '* * * * *', run: releaseDepartedMembers },
};
