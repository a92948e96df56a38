import type { Translation } from './messages';

export const en = {};

export const ja: Translation<typeof en> = {};
