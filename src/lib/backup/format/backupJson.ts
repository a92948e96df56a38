import { z } from 'zod';

import type { StorageServices } from '@/lib/services/StorageServices';

import { BackupError } from '../BackupError';
import { createBatchRunner, type BatchRunner, type ReportProgress } from '../progress';
import { concatBytes } from '../zip/consumeStream';
import { FORMAT_NAME, FORMAT_VERSION, JSON_ENTRY_NAME } from './constants';
import { countListItems, stringifyCanonically } from './stringifyCanonically';
import { headerSchema, itemSchemas, type BackupContent } from './version1';

type Hasher = Pick<StorageServices, 'computeSha256'>;

const markerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() });
const envelopeSchema = z.object({
  checksum: z.string(),
  content: z.record(z.string(), z.unknown()),
});

export type BackupEnvelope = z.output<typeof envelopeSchema>;

export async function encodeBackupJson(
  services: Hasher,
  content: BackupContent,
  report: ReportProgress,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const runBatches = createBatchRunner(report, 'checkingRecords', countListItems(content));
  const contentBytes = encoder.encode(await stringifyCanonically(content, runBatches));
  const checksum = await services.computeSha256(contentBytes);
  const head = `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"checksum":"${checksum}","content":`;
  return concatBytes([encoder.encode(head), contentBytes, encoder.encode('}\n')]);
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const name = [path, ...(result.error.issues[0]?.path ?? [])].join('.');
  throw new BackupError('invalidContent', { name }, { cause: result.error });
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError('damagedEntry', { name: JSON_ENTRY_NAME }, { cause });
  }
}

/** Checks the format marker and the version, before anything that a newer version may change. */
export function parseEnvelope(json: string, archiveName: string): BackupEnvelope {
  const value = parseJson(json);
  const marker = markerSchema.safeParse(value);
  if (!marker.success) throw new BackupError('foreignArchive', { name: archiveName });
  const { version } = marker.data;
  if (version !== FORMAT_VERSION) {
    const isNewer = typeof version === 'number' && version > FORMAT_VERSION;
    throw new BackupError(isNewer ? 'newerVersion' : 'unknownVersion');
  }
  return parseValue(envelopeSchema, value, JSON_ENTRY_NAME);
}

async function parseContent(
  content: BackupEnvelope['content'],
  runBatches: BatchRunner,
): Promise<BackupContent> {
  const lists: Record<string, unknown[]> = {};
  for (const [name, schema] of Object.entries<z.ZodType>(itemSchemas)) {
    const items: unknown[] = (lists[name] = []);
    await runBatches(parseValue(z.array(z.unknown()), content[name], name), (batch, offset) =>
      items.push(
        ...batch.map((item, index) => parseValue(schema, item, `${name}.${offset + index}`)),
      ),
    );
  }
  return { ...parseValue(headerSchema, content, 'content'), ...lists } as BackupContent;
}

/** Checks the checksum, and then the structure. */
export async function verifyContent(
  services: Hasher,
  { checksum, content }: BackupEnvelope,
  report: ReportProgress,
): Promise<BackupContent> {
  const runBatches = createBatchRunner(report, 'checkingRecords', 2 * countListItems(content));
  const contentBytes = new TextEncoder().encode(await stringifyCanonically(content, runBatches));
  if ((await services.computeSha256(contentBytes)) !== checksum) {
    throw new BackupError('badChecksum');
  }
  return parseContent(content, runBatches);
}
