import { v5 as createNameBasedId } from 'uuid';

// Part of the stored format: every phone must derive the same id from a child's id.
const BIRTH_MILESTONE_NAMESPACE = '6f1d7c52-3b0e-4a8e-9d47-52c1f0a9be31';

const getBirthMilestoneId = (childId) => createNameBasedId(childId, BIRTH_MILESTONE_NAMESPACE);

export const createBirthMilestone = (child) => ({
  id: getBirthMilestoneId(child.id),
  childId: child.id,
  kind: 'born',
  title: 'Born',
  date: child.birthDate,
  isBirth: true,
});
