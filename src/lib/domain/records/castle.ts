import { z } from 'zod';

import { parseCoordinate, parseCoordinatePair } from '../coordinates';
import { parseWholeNumber } from '../dateInput';
import {
  checkPeriodOrder,
  fetchableRecordShape,
  longTextSchema,
  nameSchema,
  numberInputSchema,
  periodShape,
  rejectValue,
  shortTextSchema,
} from '../fieldSchemas';
import type { RecordDefinition } from './recordDefinition';

/** Numbers 1–100 are 日本100名城, and 101–200 are 続日本100名城. */
export const TOP_CASTLE_LIST_SIZE = 100;

function createCoordinateSchema(
  maxDegrees: number,
  errorCode: string,
): z.ZodType<number | null, string | number | null> {
  return numberInputSchema.transform((value, context) => {
    if (value === null || String(value).trim() === '') return null;
    const degrees = typeof value === 'number' ? value : parseCoordinate(value);
    return Math.abs(degrees) <= maxDegrees ? degrees : rejectValue(context, errorCode);
  });
}

const topCastleNumberSchema = numberInputSchema.transform((value, context) => {
  const number = parseWholeNumber(value);
  if (number === undefined) return null;
  const isInRange = number >= 1 && number <= 2 * TOP_CASTLE_LIST_SIZE;
  return isInRange ? number : rejectValue(context, 'topCastleNumberOutOfRange');
});

const castleLordSchema = z
  .object({ id: z.string(), warlordId: z.string(), ...periodShape })
  .superRefine(checkPeriodOrder);

const castleFieldsSchema = z
  .object({
    ...fetchableRecordShape,
    name: nameSchema,
    formerNames: z.array(shortTextSchema).transform((names) => names.filter(Boolean)),
    location: shortTextSchema,
    lat: createCoordinateSchema(90, 'invalidLatitude'),
    lng: createCoordinateSchema(180, 'invalidLongitude'),
    topCastleNumber: topCastleNumberSchema,
    isOnWishList: z.boolean(),
    isMarkedVisited: z.boolean(),
    lords: z.array(castleLordSchema),
    summary: longTextSchema,
    memo: longTextSchema,
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) !== (lng === null)) {
      const path = [lat === null ? 'lat' : 'lng'];
      context.addIssue({ code: 'custom', path, message: 'incompleteCoordinates' });
    }
  });

export type CastleInput = z.input<typeof castleFieldsSchema>;

/** Map apps copy both coordinates as one text, which users paste into the latitude. */
function splitCoordinatePair(castle: CastleInput): CastleInput {
  return { ...castle, ...parseCoordinatePair(String(castle.lat ?? '')) };
}

const castleSchema = z.preprocess(splitCoordinatePair, castleFieldsSchema);

export type CastleLord = z.output<typeof castleLordSchema>;
export type Castle = z.output<typeof castleSchema>;

export const castleDefinition: RecordDefinition<Castle, CastleInput> = {
  schema: castleSchema,
  create: (identity, name) => ({
    ...identity,
    name,
    kana: '',
    formerNames: [],
    location: '',
    lat: null,
    lng: null,
    topCastleNumber: null,
    isOnWishList: false,
    isMarkedVisited: false,
    lords: [],
    summary: '',
    memo: '',
    tagIds: [],
    fetchedFrom: null,
  }),
  describe: (castle) => ({
    name: castle.name,
    kana: castle.kana,
    fetchedFrom: castle.fetchedFrom,
    keywords: [...castle.formerNames, castle.location],
    proseTexts: [castle.summary, castle.memo],
    dateKey: null,
    timelineDates: {},
  }),
  getName: (castle) => castle.name,
  getLinkedIds: (castle) => castle.lords.map((lord) => lord.warlordId),
  removeLinks: (castle, removedIds) => ({
    ...castle,
    lords: castle.lords.filter((lord) => !removedIds.has(lord.warlordId)),
  }),
};

/** Orders lords by year. An undated lord stays behind the lord who was entered before them. */
export function sortLords(lords: CastleLord[]): CastleLord[] {
  let year = 0;
  return lords
    .map((lord) => {
      year = lord.fromYear ?? lord.toYear ?? year;
      return { lord, year };
    })
    .sort((first, second) => first.year - second.year)
    .map(({ lord }) => lord);
}
