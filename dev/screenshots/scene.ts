import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { AppOptions } from '../e2e/preview';

/** Saves the current screen as `<scene name>-<name>`. */
export type Capture = (name: string) => Promise<void>;

/** One page load. Each `*.scenes.ts` file in this directory exports `scenes: Scene[]`. */
export interface Scene extends Pick<AppOptions, 'notebook' | 'query'> {
  name: string;
  /**
   * Navigates to the state to show, and waits for its content. If it never calls `capture`, the
   * final screen is saved under the scene's name.
   */
  open(page: Page, t: TFunction, capture: Capture): Promise<unknown>;
}
