import { randomUUID } from 'node:crypto';
import { CHILD_ID } from './records.js';

export const buildMilestone = (fields = {}) => ({
  id: randomUUID(),
  childId: CHILD_ID,
  kind: 'firstSmile',
  title: 'First smile',
  date: '2025-12-21',
  isBirth: false,
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});
