import { fireEvent, screen } from '@testing-library/react-native';
import { buildRow, type FixtureOptions } from '../support';
import { pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

const project = buildRow('projects');
const photo = buildRow('photos', {
  owner_type: 'project',
  owner_id: project.id,
  project_id: project.id,
  object_key: 'roof',
  uploaded: true,
});
const viewerParams = {
  partitionId: project.id,
  photoIds: [photo.id],
  initialIndex: 0,
};

function renderProject({ role, rows }: FixtureOptions = {}) {
  return renderApp({ role, rows: { projects: [project], ...rows } });
}

function openGallery() {
  return navigateTo('ProjectDetail', { projectId: project.id, tab: 'photos' });
}

async function openCamera() {
  await openGallery();
  await pressButton('Add photo');
}

test('several offline shots are one change waiting', async () => {
  const { device } = await renderProject();
  await runAndFlush(() => device.setOnline(false));
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Done');
  expect(screen.getAllByLabelText(/waiting to upload$/)).toHaveLength(2);
  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});

test('a photo from the library is uploaded', async () => {
  const { server } = await renderProject();
  await openCamera();
  await pressButton('Choose from library');
  expect(server.database.listRows('photos')).toMatchObject([
    { owner_id: project.id, uploaded: true },
  ]);
});

test('a shot is resized to 1600 px', async () => {
  const { device } = await renderProject();
  const savePendingPhoto = jest.spyOn(device.photoFiles, 'savePendingPhoto');
  await openCamera();
  await pressButton('Take photo');
  expect(savePendingPhoto).toHaveBeenCalledWith(
    'file:///cache/capture.jpg',
    expect.any(String),
    1600,
  );
});

test('a denied camera offers Settings', async () => {
  const { device } = await renderProject();
  device.cameraPermission = 'blocked';
  await openCamera();
  await pressButton('Open Settings');
  expect(device.openSettingsCount).toBe(1);
});

test('a denied photo library offers Settings', async () => {
  const { device } = await renderProject();
  device.photoPickResult = { status: 'denied' };
  await openCamera();
  await pressButton('Choose from library');
  await pressButton('Open Settings');
  expect(device.openSettingsCount).toBe(1);
});

test('a shot that cannot be queued is reported and leaves no file', async () => {
  const { device } = await renderProject();
  await openCamera();
  device.storage.remainingWriteCount = 0;
  await pressButton('Take photo');
  await pressButton('Done');
  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(device.photoFiles.pendingFileNames.size).toBe(0);
});

test('a thumbnail that failed offline is cached after reconnecting', async () => {
  const { device } = await renderProject({ rows: { photos: [photo] } });
  await runAndFlush(() => device.setOnline(false));
  await openGallery();
  await runAndFlush(() => device.setOnline(true));
  expect([...device.photoFiles.cachedFileNames]).toEqual([
    `${photo.id}.thumbnail.jpg`,
  ]);
});

test('the viewer downloads a photo again when its cached file is gone', async () => {
  const { device } = await renderProject({ rows: { photos: [photo] } });
  await navigateTo('PhotoViewer', viewerParams);
  await runAndFlush(() =>
    fireEvent(screen.getByTestId('photo-pager'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    }),
  );
  await device.photoFiles.clearCache();
  await runAndFlush(() =>
    fireEvent(screen.getByLabelText(/^Photo, /), 'error'),
  );
  expect([...device.photoFiles.cachedFileNames]).toEqual([`${photo.id}.jpg`]);
});

test('a manager deletes a photo in the viewer', async () => {
  const { server } = await renderProject({
    role: 'project_manager',
    rows: { photos: [photo] },
  });
  await navigateTo('PhotoViewer', viewerParams);
  await pressButton('Delete photo');
  await pressButton('Delete');
  expect(server.database.listRows('photos')).toEqual([]);
});

test("sales is not offered to delete a project's photo", async () => {
  await renderProject({ role: 'sales', rows: { photos: [photo] } });
  await navigateTo('PhotoViewer', viewerParams);
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete photo')).toBeNull();
});
