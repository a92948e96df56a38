import { screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import type { JournalEntry } from '@/lib/domain/records/journalEntry';
import { getPhotoPath, storePhoto } from '@/lib/photos/photoFiles';
import type { Services } from '@/lib/services/Services';

import { buildRecord } from '../fakes/buildRecords';
import { createPickedPhoto, readTestImage } from './createTestPhotoServices';
import { createTestServices } from './createTestServices';
import { readStoredNotebook, renderApp } from './renderApp';
import { fillField, openTab, press } from './userActions';

/** Launches the app on the Journal tab, with one stored entry "Azuchi" that has these photos. */
export async function renderJournalWithPhotos(
  photoNames: string[],
  overrides: Partial<Services> = {},
): Promise<Services> {
  const services = createTestServices(overrides);
  const photos = await Promise.all(
    photoNames.map((name) => storePhoto(services, createPickedPhoto(name).uri)),
  );
  const journalEntry = [buildRecord('journalEntry', 'Azuchi', { photos })];
  await renderApp({ services, notebook: createNotebook({ journalEntry }) });
  await openTab('Journal');
  return services;
}

/** Launches the app, and opens a new entry titled "Azuchi". */
export async function renderNewEntry(services: Services = createTestServices()): Promise<Services> {
  await renderApp({ services });
  await openTab('Journal');
  await press('Add');
  await fillField('Title', 'Azuchi');
  return services;
}

/** Presses Save, and waits for the entry's detail screen. */
export async function saveEntry(): Promise<void> {
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
}

/** Returns the only stored entry. */
export async function readStoredEntry(services: Services): Promise<JournalEntry> {
  const entries = (await readStoredNotebook(services)).records.journalEntry;
  if (entries.length !== 1 || !entries[0])
    throw new Error(`Expected 1 entry, found ${entries.length}`);
  return entries[0];
}

/** Returns the names inside the files of the only stored entry's photos. */
export async function readStoredPhotoNames(services: Services): Promise<string[]> {
  const { photos } = await readStoredEntry(services);
  return photos.map(
    ({ fileName }) => readTestImage(services.documentFiles.getUri(getPhotoPath(fileName))).name,
  );
}

/** Waits for the image views on screen, and returns the content of the file that each loads. */
export async function findShownImages(): Promise<ReturnType<typeof readTestImage>[]> {
  const views = await screen.findAllByTestId('photo');
  return views.map((view) => readTestImage(view.props.source[0].uri));
}
