import { CHILD_ID, buildChild, buildEntry } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';

const SIBLING = buildChild({ id: '22222222-2222-4222-8222-222222222222', name: 'Leo' });

async function startWithChildren(children, records) {
  const { services, stores } = await startTestApp({ seed: { children, ...records } });
  return { database: services.database, getState: stores.childStore.getState };
}

test('creates the "Born" milestone with a child', async () => {
  const { database, getState } = await startWithChildren([]);
  await getState().addChild({ name: 'Mia', birthDate: '2025-12-05' });
  expect(await database.listRecords('milestones')).toMatchObject([
    { title: 'Born', date: '2025-12-05', isBirth: true },
  ]);
});

test('creates one child when a form retries', async () => {
  const { getState } = await startWithChildren([]);
  const fields = { id: CHILD_ID, name: 'Mia', birthDate: '2025-12-05' };
  await getState().addChild(fields);
  await getState().addChild(fields);
  expect(getState().children).toHaveLength(1);
});

test('moves the "Born" milestone with the birth date', async () => {
  const { database, getState } = await startWithChildren([buildChild()]);
  await getState().updateChild(CHILD_ID, { birthDate: '2025-11-08' });
  expect(await database.listRecords('milestones')).toMatchObject([{ date: '2025-11-08' }]);
});

test('hides an archived child', async () => {
  const { getState } = await startWithChildren([buildChild(), SIBLING]);
  await getState().updateChild(CHILD_ID, { archived: true });
  expect(getState().visibleChildren).toMatchObject([{ name: 'Leo' }]);
});

test('refuses to archive the last visible child', async () => {
  const { getState } = await startWithChildren([buildChild(), { ...SIBLING, archived: true }]);
  await expect(getState().updateChild(CHILD_ID, { archived: true })).rejects.toThrow(
    'last visible',
  );
});

test('refuses to delete the last child', async () => {
  const { getState } = await startWithChildren([buildChild()]);
  await expect(getState().deleteChild(CHILD_ID)).rejects.toThrow('last visible');
});

test.each(['entries', 'reads', 'milestones', 'messages'])(
  'deletes only the %s of the deleted child',
  async (collection) => {
    const records = [CHILD_ID, SIBLING.id].map((childId) => ({
      ...buildEntry({ childId }),
      at: '2026-01-01T00:00:00.000Z',
      date: '2026-01-01',
      feedback: 'none',
    }));
    const { database, getState } = await startWithChildren([buildChild(), SIBLING], {
      [collection]: records,
    });
    await getState().deleteChild(CHILD_ID);
    const childIds = (await database.listRecords(collection)).map((record) => record.childId);
    expect(new Set(childIds)).toEqual(new Set([SIBLING.id]));
  },
);
