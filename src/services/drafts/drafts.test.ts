import { createStripedPhoto } from '@test/support/editorSteps';
import { createServiceHarness, type ServiceHarness } from '@test/support/serviceHarness';

import { addPhotos, createCollage, removeCell, type Collage } from '@/domain/collage/collage';
import { AppError } from '@/domain/errors';
import type { ImageInput } from '@/domain/media';
import { resolveRelativePath } from '@/domain/uris';

import { deleteDraft, listDraftSummaries, loadDraft, saveDraft } from './drafts';

const DRAFT_ID = 'draft';

let harness: ServiceHarness;
let collage: Collage;
let extraPhoto: ImageInput;

const storeDraft = (content: Collage) =>
  saveDraft(harness.services, DRAFT_ID, content, async () => new Uint8Array(1));
const listDraftFiles = () =>
  harness.device.files
    .listAllFiles()
    .filter((path) => path.includes('drafts/'))
    .sort();
const toUri = (path: string) => resolveRelativePath(harness.device.files.documentDirectory, path);
const listPhotoNames = (content: Collage | null) => content?.cells.map(({ photo }) => photo?.name ?? null);
const readContent = async () => (await harness.services.draftRepository.getDraft(DRAFT_ID)).value.content;

function restoreDraft(): Promise<Collage | null> {
  return loadDraft(harness.services, DRAFT_ID, async ({ uri, name }) =>
    harness.importImage(await harness.device.files.readBytes(uri), name),
  );
}

beforeEach(async () => {
  harness = await createServiceHarness();
  const files = await Promise.all(
    (['red', 'lime', 'blue', 'yellow'] as const).map((color) => createStripedPhoto([color], 8, 8)),
  );
  const photos = (await harness.importFiles(files, 'images')) as ImageInput[];
  collage = createCollage(photos.slice(0, 3), '#ffffff');
  extraPhoto = photos[3];
  await storeDraft(collage);
});

it('stores no absolute path', async () => {
  const rows = await harness.device.database.getAllAsync('SELECT content FROM drafts', []);
  expect(JSON.stringify(rows)).not.toContain('file:');
});

it('updates the same row and deletes the copy of a removed photo', async () => {
  await storeDraft(removeCell(collage, collage.cells[0].id));
  expect(await listDraftSummaries(harness.services)).toHaveLength(1);
  expect(listDraftFiles().filter((path) => path.endsWith('.png'))).toHaveLength(2);
});

it('copies no photo again when a restored draft is saved', async () => {
  const restoredCollage = await restoreDraft();
  const copyFile = jest.spyOn(harness.device.files, 'copyFile');
  await storeDraft(restoredCollage);
  expect(copyFile).not.toHaveBeenCalled();
});

describe.each([
  ['copying a photo', 'files', 'copyFile'],
  ['renaming the copy', 'files', 'moveFile'],
  ['writing the thumbnail', 'files', 'writeBytes'],
  ['writing the row', 'database', 'runAsync'],
] as const)('an update that stops at %s', (_step, partName, methodName) => {
  const storeUpdate = () => storeDraft(addPhotos(removeCell(collage, collage.cells[0].id), [extraPhoto]));

  it('leaves the previous version and no other file when the disk is full', async () => {
    const expectedFiles = listDraftFiles();
    jest
      .spyOn(harness.device[partName], methodName)
      .mockRejectedValueOnce(new AppError('not-enough-space', 'full'));
    await expect(storeUpdate()).rejects.toMatchObject({ code: 'not-enough-space' });
    expect(listDraftFiles()).toEqual(expectedFiles);
    expect(listPhotoNames(await restoreDraft())).toEqual(['red.png', 'lime.png', 'blue.png']);
  });

  it('leaves the previous version and no other file after a kill and a launch', async () => {
    const expectedFiles = listDraftFiles();
    await new Promise<void>((resolve) => {
      jest
        .spyOn(harness.device[partName], methodName)
        .mockImplementationOnce(() => new Promise(() => resolve()));
      void storeUpdate();
    });
    harness = await createServiceHarness(harness.device);
    expect(listDraftFiles()).toEqual(expectedFiles);
    expect(listPhotoNames(await restoreDraft())).toEqual(['red.png', 'lime.png', 'blue.png']);
  });
});

it('restores a damaged photo as an empty cell', async () => {
  await harness.device.files.writeBytes(toUri((await readContent()).cells[1].photo.path), new Uint8Array(4));
  expect(listPhotoNames(await restoreDraft())).toEqual(['red.png', null, 'blue.png']);
});

it('does not mistake a full disk for missing photos', async () => {
  harness.device.files.isDiskFull = true;
  await expect(restoreDraft()).rejects.toMatchObject({ code: 'not-enough-space' });
});

it('counts the missing photos of a draft', async () => {
  await harness.device.files.deletePath(toUri((await readContent()).cells[1].photo.path));
  expect(await listDraftSummaries(harness.services)).toMatchObject([{ missingPhotoCount: 1 }]);
});

it.each([
  ['malformed JSON', (json: string) => json.slice(1)],
  ['an unknown version', (json: string) => json.replace('"version":1', '"version":2')],
  ['a path outside the drafts', (json: string) => json.replace('"path":"drafts', '"path":"drafts/..')],
])('lists a row with %s as invalid, and keeps its files at launch', async (_problem, damageJson) => {
  const expectedFiles = listDraftFiles();
  await harness.device.database.runAsync('UPDATE drafts SET content = ?', [
    damageJson(JSON.stringify(await readContent())),
  ]);
  harness = await createServiceHarness(harness.device);
  expect(await listDraftSummaries(harness.services)).toMatchObject([{ id: DRAFT_ID, value: null }]);
  expect(listDraftFiles()).toEqual(expectedFiles);
});

it('deletes a draft with its copies', async () => {
  await deleteDraft(harness.services, DRAFT_ID);
  expect([await listDraftSummaries(harness.services), listDraftFiles()]).toEqual([[], []]);
});

it('deletes at launch the files of a draft whose row is gone', async () => {
  await harness.services.draftRepository.deleteRow(DRAFT_ID);
  harness = await createServiceHarness(harness.device);
  expect(listDraftFiles()).toEqual([]);
});
