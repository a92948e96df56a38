import type { ImageExportServices } from './ImageExportServices';
import type { PhotoServices } from './PhotoServices';
import type { ReferenceServices } from './ReferenceServices';
import type { StorageServices } from './StorageServices';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SystemServices {
  appVersion: string;
  preferenceStorage: KeyValueStorage;
  createId(): string;
  /** The phone's preferred languages in order, such as `['ja', 'en']`. */
  getLanguageCodes(): string[];
  hideSplashScreen(): void;
  playHaptic(kind: 'impact' | 'selection'): void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Applies the appearance setting to native views such as the keyboard and the date picker. */
  setNativeAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

/** Everything that the app needs from outside JavaScript. An entry point passes it to `App`. */
export type Services = SystemServices &
  StorageServices &
  PhotoServices &
  ImageExportServices &
  ReferenceServices;
