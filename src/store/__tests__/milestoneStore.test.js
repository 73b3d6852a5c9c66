import { buildMilestone } from '../../../test/milestones.js';
import { buildChild } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';
import { createBirthMilestone } from '../../domain/birthMilestone.js';
import { milestoneSchema } from '../../domain/recordSchemas.js';

const child = buildChild({ birthDate: '2025-11-07' });
const birthMilestone = createBirthMilestone(child);

let services;
let stores;

beforeEach(async () => {
  ({ services, stores } = await startTestApp({ seed: { children: [child] } }));
});

const getStore = () => stores.milestoneStore.getState();

async function findStoredMilestone({ id }) {
  const milestones = await services.database.listRecords('milestones');
  return milestones.find((milestone) => milestone.id === id);
}

async function pickPhoto() {
  return {
    localPhotoPath: await services.photos.savePhotoBytes(new Uint8Array(1)),
    photoUri: null,
  };
}

const addPhotoMilestone = async () => getStore().saveMilestone(buildMilestone(), await pickPhoto());

describe('saveMilestone', () => {
  test('stores a record that the server schema accepts', async () => {
    const milestone = buildMilestone({ updatedAt: undefined });

    await getStore().saveMilestone(milestone, {});

    expect(milestoneSchema.safeParse(await findStoredMilestone(milestone)).success).toBe(true);
  });

  test('trims the texts', async () => {
    const milestone = await getStore().saveMilestone(buildMilestone(), {
      title: ' Hi ',
      note: '\n',
    });

    expect(milestone).toMatchObject({ title: 'Hi', note: null });
  });

  test('keeps a photoUri that sync set while the form was open', async () => {
    const milestone = await addPhotoMilestone();
    await services.database.saveRecord('milestones', { ...milestone, photoUri: '/media/1' });

    await getStore().saveMilestone(milestone, { note: 'Edited' });

    expect(await findStoredMilestone(milestone)).toMatchObject({
      note: 'Edited',
      photoUri: '/media/1',
    });
  });

  test('restores a milestone that was deleted while the form was open', async () => {
    const milestone = await addPhotoMilestone();
    await getStore().deleteMilestone(milestone);

    await getStore().saveMilestone(milestone, { note: 'Edited' });

    expect(await findStoredMilestone(milestone)).toMatchObject({
      note: 'Edited',
      localPhotoPath: null,
    });
  });

  test('deletes the file of a replaced photo', async () => {
    const milestone = await addPhotoMilestone();
    const newPhoto = await pickPhoto();

    await getStore().saveMilestone(milestone, newPhoto);

    expect(await services.photos.listPhotoPaths()).toEqual([newPhoto.localPhotoPath]);
  });

  test('moves the birthDate of the child with the date of "Born"', async () => {
    const { date } = await getStore().saveMilestone(birthMilestone, { date: '2025-11-05' });

    const [{ birthDate }] = stores.childStore.getState().children;
    expect({ date, birthDate }).toEqual({ date: '2025-11-05', birthDate: '2025-11-05' });
  });
});

describe('deleteMilestone', () => {
  test('deletes the photo file', async () => {
    await getStore().deleteMilestone(await addPhotoMilestone());

    expect(await services.photos.listPhotoPaths()).toEqual([]);
  });

  test('rejects "Born"', async () => {
    await expect(getStore().deleteMilestone(birthMilestone)).rejects.toThrow('isBirth');
  });
});
