import { NEUTRAL_ANALYSIS, buildRead } from '../../../test/careLogs.js';
import { buildChild, buildEntry } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';
import { readSchema } from '../../domain/recordSchemas.js';

const child = buildChild();
const sibling = buildChild({ id: '22222222-2222-4222-8222-222222222222', name: 'Leo' });

/** Starts the app and creates one read for `child`. */
async function startWithRead(seed) {
  const { services, stores } = await startTestApp({
    seed: { children: [child, sibling], ...seed },
  });
  const { database } = services;
  const actions = stores.cryStore.getState();
  return {
    services,
    stores,
    actions,
    read: await actions.createRead(child, NEUTRAL_ANALYSIS),
    listReads: () => database.listRecords('reads'),
    readWeights: () => database.readValue(`personalWeights/${child.id}`),
    getFreeReadsUsed: () => stores.settingsStore.getState().settings.freeReadsUsed,
  };
}

describe('createRead', () => {
  test('saves a record that the server accepts', async () => {
    const { listReads } = await startWithRead();

    expect((await listReads()).map((read) => readSchema.safeParse(read).success)).toEqual([true]);
  });

  test('uses one free read', async () => {
    const { getFreeReadsUsed } = await startWithRead();

    expect(getFreeReadsUsed()).toBe(1);
  });

  test('uses no free read for a subscriber', async () => {
    const { services, actions, getFreeReadsUsed } = await startWithRead();
    await services.billing.purchase('yearly');

    await actions.createRead(child, NEUTRAL_ANALYSIS);

    expect(getFreeReadsUsed()).toBe(1);
  });

  test('takes its context from this child’s entries only', async () => {
    const entries = [
      buildEntry({ type: 'bottle', startAt: '2026-01-09T10:58' }),
      buildEntry({ type: 'bottle', startAt: '2026-01-09T13:50', childId: sibling.id }),
    ];

    const { read } = await startWithRead({ entries });

    expect(read.contextSnapshot.minsSinceFeed).toBe(180);
  });
});

describe('answerContextQuestion', () => {
  test('rescores the same read with both of two concurrent answers', async () => {
    const { actions, read, listReads } = await startWithRead();

    await Promise.all([
      actions.answerContextQuestion(read, { minsSinceFeed: 15 }),
      actions.answerContextQuestion(read, { minsAwake: 120 }),
    ]);

    expect(await listReads()).toMatchObject([
      { id: read.id, topLabel: 'tired', contextSnapshot: { minsSinceFeed: 15, minsAwake: 120 } },
    ]);
  });

  test('uses no free read', async () => {
    const { actions, read, getFreeReadsUsed } = await startWithRead();

    await actions.answerContextQuestion(read, { minsSinceFeed: 180 });

    expect(getFreeReadsUsed()).toBe(1);
  });

  test('creates no entry', async () => {
    const { services, actions, read } = await startWithRead();

    await actions.answerContextQuestion(read, { minsSinceFeed: 180 });

    expect(await services.database.listRecords('entries')).toEqual([]);
  });

  test('does not rescore a read that has had feedback', async () => {
    const { actions, read, listReads } = await startWithRead();
    await actions.saveFeedback(read, 'tired');
    await actions.saveFeedback(read, null);

    await actions.answerContextQuestion(read, { minsSinceFeed: 180 });

    expect(await listReads()).toMatchObject([{ scores: read.scores }]);
  });
});

describe('the stored weights', () => {
  test('count a changed answer once', async () => {
    const { actions, read, readWeights } = await startWithRead();
    await actions.saveFeedback(read, 'tired');

    await actions.saveFeedback(read, 'comfort');

    expect(await readWeights()).toMatchObject({
      feedbackCount: 1,
      bias: { tired: 0, comfort: 0.05 },
    });
  });

  test('include a read from another phone', async () => {
    const { services, readWeights } = await startWithRead();

    await services.database.applyRemoteRecords('reads', [buildRead({ feedback: 'matched' })]);

    expect(await readWeights()).toMatchObject({ bias: { hungry: 0.05 } });
  });

  test('lose the feedback of a deleted read', async () => {
    const { actions, read, readWeights } = await startWithRead({
      reads: [buildRead({ feedback: 'matched' })],
    });
    await actions.saveFeedback(read, 'tired');

    await actions.deleteRead(read);

    expect(await readWeights()).toMatchObject({ feedbackCount: 1, bias: { tired: 0 } });
  });

  test('regain the feedback when a deletion is undone', async () => {
    const answeredRead = buildRead({ feedback: 'matched' });
    const { stores, actions, readWeights } = await startWithRead({ reads: [answeredRead] });
    await actions.deleteRead(answeredRead);

    await stores.noticeStore.getState().notice.onAction();

    expect(await readWeights()).toMatchObject({ bias: { hungry: 0.05 } });
  });
});
