import type { RawRun } from '@kilopaw/rules';
import { z } from 'zod';

/** What a fix is replayed with when its file gives no accuracy, as a watch's files do not. */
const ASSUMED_ACCURACY_METERS = 5;
/** Early 1973. A smaller time is in seconds, which would make every step look too fast. */
const EARLIEST_EPOCH_MS = 1e11;

const epochMs = z.number().min(EARLIEST_EPOCH_MS, 'expected epoch milliseconds');

const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  t: epochMs,
  acc: z.number().nullish(),
  speed: z.number().nullish(),
  mocked: z.boolean().nullish(),
});

const pauseSchema = z
  .tuple([epochMs, epochMs])
  .refine(([from, to]) => from <= to, 'the pause ends before it starts');

const fileSchema = z.object({
  name: z.string().nullish(),
  startedAt: epochMs.nullish(),
  pauses: z.array(pauseSchema).nullish(),
  points: z.array(pointSchema),
});

export type RecordingFile = RawRun & { name?: string };

/** Reads the JSON form that docs/distance.md describes, or throws an error that names the fault. */
export function parseRecordingFile(text: string): RecordingFile {
  const result = fileSchema.safeParse(parseJson(text));
  if (!result.success) throw new Error(describeFirstIssue(result.error));

  const { name, startedAt, pauses, points } = result.data;
  return {
    name: name ?? undefined,
    startedAt: startedAt ?? points[0]?.t ?? 0,
    pauses: pauses ?? [],
    fixes: points.map((point) => ({
      ...point,
      acc: point.acc ?? ASSUMED_ACCURACY_METERS,
      speed: point.speed ?? undefined,
      mocked: point.mocked ?? undefined,
    })),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`not a JSON recording (${String(cause)})`, { cause });
  }
}

function describeFirstIssue({ issues }: z.ZodError): string {
  const [issue] = issues;
  const place = z.core.toDotPath(issue?.path ?? []) || 'the recording';
  const others = issues.length > 1 ? ` (and ${issues.length - 1} more)` : '';
  return `${place}: ${issue?.message}${others}`;
}
