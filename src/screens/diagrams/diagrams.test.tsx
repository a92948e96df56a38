import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildDiagram } from '@dev/fakes/buildDiagram';
import { buildRecord } from '@dev/fakes/buildRecords';
import { CAPTURED_IMAGE_URI } from '@dev/testing/createTestImageExportServices';
import { createTestServices } from '@dev/testing/createTestServices';
import { getCanvasTexts, layOutCanvas, openDiagram } from '@dev/testing/diagramActions';
import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { fillField, openTab, press } from '@dev/testing/userActions';

const notebook = createNotebook({
  warlord: [buildRecord('warlord', 'Nobunaga')],
  diagrams: [buildDiagram('Owari', ['Nobunaga'])],
});

async function openExportSheet(overrides) {
  await renderApp({ notebook, services: createTestServices(overrides) });
  await openDiagram('Owari');
  await press('Export image');
}

async function pressWhenCaptured(name) {
  await screen.findByLabelText('Preview of the image');
  await press(name);
}

test('a new diagram opens empty, and asks for warlords', async () => {
  await renderApp();
  await openTab('Diagrams');
  await press('Add');
  await fillField('Name', 'Sekigahara');
  await press('Create');

  expect(await screen.findByRole('button', { name: 'Add warlords' })).toBeVisible();
});

test('a diagram needs a name', async () => {
  await renderApp();
  await openTab('Diagrams');
  await press('Add');
  await press('Create');

  expect(await screen.findByText('This cannot be left empty.')).toBeVisible();
});

test('a renamed diagram is listed under its new name', async () => {
  await renderApp({ notebook });
  await openTab('Diagrams');
  await press('More for Owari');
  await press('Rename');
  await fillField('Name', 'Mino');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Mino/ })).toBeVisible();
});

test('deleting a diagram keeps its warlords', async () => {
  const services = await renderApp({ notebook });
  await openDiagram('Owari');
  await press('More');
  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('No diagrams yet')).toBeVisible();
  expect((await readStoredNotebook(services)).records.warlord).toHaveLength(1);
});

test('a warlord opens in the one diagram that shows them', async () => {
  await renderApp({ notebook });
  await press(/Nobunaga/);
  await press('Diagram');

  expect(await screen.findByRole('heading', { name: 'Owari' })).toBeVisible();
});

test('a warlord without a family tree is offered one', async () => {
  await renderApp({ notebook });
  await press(/Nobunaga/);
  await press('Family tree');
  await press('Create');

  expect(await screen.findByRole('heading', { name: 'Family of Nobunaga' })).toBeVisible();
});

test('a work creates a diagram from its characters', async () => {
  const work = buildRecord('work', 'Taikoki', {
    characters: [{ warlordId: 'Nobunaga', actorName: '' }],
  });
  await renderApp({
    notebook: createNotebook({ warlord: notebook.records.warlord, work: [work] }),
  });
  await press(/Nobunaga/);
  await press(/Taikoki/);
  await press('Make a diagram of these people');
  await layOutCanvas();

  expect(getCanvasTexts()).toContain('Nobunaga');
});

test('the export saves the captured image to the photo library', async () => {
  const saveToPhotoLibrary = jest.fn(async () => 'saved');
  await openExportSheet({ saveToPhotoLibrary });
  await pressWhenCaptured('Save to photos');

  expect(await screen.findByText('Saved to your photo library')).toBeVisible();
  expect(saveToPhotoLibrary).toHaveBeenCalledWith(CAPTURED_IMAGE_URI);
});

test('the export shares the captured image', async () => {
  const shareFile = jest.fn(async () => undefined);
  await openExportSheet({ shareFile });
  await pressWhenCaptured('Share');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(CAPTURED_IMAGE_URI, 'image/png'));
});

test('a denied photo permission leads to the system settings', async () => {
  const openSystemSettings = jest.fn(async () => undefined);
  await openExportSheet({ saveToPhotoLibrary: async () => 'permissionDenied', openSystemSettings });
  await pressWhenCaptured('Save to photos');
  await press('Open system settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('a failed capture can be retried', async () => {
  const captureViewAsPng = jest
    .fn()
    .mockRejectedValueOnce(new Error('Out of memory'))
    .mockResolvedValue(CAPTURED_IMAGE_URI);
  await openExportSheet({ captureViewAsPng });
  await press('Retry');

  expect(await screen.findByLabelText('Preview of the image')).toBeVisible();
});
