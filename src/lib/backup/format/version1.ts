// The structure of format version 1. It shares nothing with the editors' schemas, so that a
// stricter editor rule never rejects an old backup. Do not change it after release.
import { z } from 'zod';

const text = z.string();
const id = z.string().min(1);
const ids = z.array(id);
const year = z.int().min(1).max(2100);
const timestamp = z.iso.datetime();
const fileName = z.string().regex(/^[\w-][\w.-]{0,199}$/);

const histDate = z.object({
  year,
  month: z.int().min(1).max(12).optional(),
  day: z.int().min(1).max(31).optional(),
  isLeapMonth: z.boolean(),
  approx: z.boolean(),
  calendar: z.enum(['japanese', 'western']),
  eraText: text.optional(),
});

const period = { fromYear: year.nullable(), toYear: year.nullable() };
const identity = { id, createdAt: timestamp, updatedAt: timestamp };
const fetchable = { ...identity, kana: text, tagIds: ids, fetchedFrom: text.nullable() };
const notes = { summary: text, memo: text };

const alias = z.object({
  id,
  type: z.enum(['childhood', 'common', 'formal', 'posthumous', 'other']),
  name: text,
  kana: text,
  fromYear: year.nullable(),
});

const participant = z.object({ id, warlordId: id, role: text, defectedToSideId: id.nullable() });

const photo = z.object({
  fileName,
  thumbnailFileName: fileName,
  byteCount: z.int(),
  sha256: text,
  width: z.int(),
  height: z.int(),
});

export const headerSchema = z.object({ createdAt: timestamp, partCount: z.int().min(1) });

/** The schema of one item of each list in `content`. */
export const itemSchemas = {
  files: z.object({
    name: fileName,
    byteCount: z.int().min(0),
    sha256: z.hash('sha256'),
    partNumber: z.int().min(1),
  }),
  missingFiles: fileName,
  tags: z.object({ ...identity, name: text }),
  warlords: z.object({
    ...fetchable,
    ...notes,
    name: text,
    clan: text,
    birthDate: histDate.nullable(),
    deathDate: histDate.nullable(),
    aliases: z.array(alias),
  }),
  castles: z.object({
    ...fetchable,
    ...notes,
    name: text,
    formerNames: z.array(text),
    location: text,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    topCastleNumber: z.int().min(1).max(200).nullable(),
    isOnWishList: z.boolean(),
    isMarkedVisited: z.boolean(),
    lords: z.array(z.object({ id, warlordId: id, ...period })),
  }),
  battles: z.object({
    ...fetchable,
    ...notes,
    name: text,
    date: histDate.nullable(),
    endDate: histDate.nullable(),
    place: text,
    castleId: id.nullable(),
    outcome: text,
    sides: z.array(z.object({ id, label: text, participants: z.array(participant) })),
  }),
  events: z.object({
    ...fetchable,
    ...notes,
    title: text,
    kind: z.enum(['policy', 'incident', 'other']),
    date: histDate.nullable(),
    warlordIds: ids,
  }),
  works: z.object({
    ...fetchable,
    title: text,
    type: z.enum(['novel', 'drama', 'film', 'other']),
    creator: text,
    year: year.nullable(),
    isbn: text,
    rating: z.int().min(1).max(5).nullable(),
    impressions: text,
    characters: z.array(z.object({ warlordId: id, actorName: text })),
  }),
  journalEntries: z.object({
    ...identity,
    title: text,
    type: z.enum(['siteVisit', 'reading', 'viewing']),
    visitDate: z.iso.date(),
    histDate: histDate.nullable(),
    body: text,
    photos: z.array(photo),
    links: z.array(
      z.object({ kind: z.enum(['warlord', 'castle', 'battle', 'event', 'work']), id }),
    ),
    tagIds: ids,
  }),
  relations: z.object({
    ...identity,
    fromId: id,
    toId: id,
    kind: z.enum(['lordVassal', 'alliance', 'hostility', 'parentChild', 'spouse', 'other']),
    subtype: z.enum(['biological', 'adoptive', 'principalWife', 'concubine']).nullable(),
    label: text,
    periods: z.array(z.object(period)),
  }),
  diagrams: z.object({
    ...identity,
    name: text,
    type: z.enum(['relationship', 'family']),
    rootWarlordId: id.nullable(),
    maxDistance: z.int(),
    nodes: z.array(z.object({ warlordId: id, x: z.number(), y: z.number() })),
  }),
};

export type ContentLists = {
  [Name in keyof typeof itemSchemas]: z.output<(typeof itemSchemas)[Name]>[];
};

export type BackupContent = z.output<typeof headerSchema> & ContentLists;
export type BackupFile = BackupContent['files'][number];
