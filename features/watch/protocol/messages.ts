import type { PetLook, Units } from '@kilopaw/rules';
import { z } from 'zod';

import { runStateSchema, type RunState } from './run-state';

const PROTOCOL_VERSION = 1;

export type Runner = {
  ownerId: string;
  units: Units;
  strideMeters: number;
  petId: string;
  petName: string;
  look: PetLook;
};

export type PhoneMessage =
  | { type: 'profile'; runner?: Runner }
  | { type: 'control'; run: RunState }
  | { type: 'receipt'; runIds: string[] };

const amount = z.number().nonnegative();

// A sensor's one bad reading is left out, so that it cannot cost the whole message.
const heartRateSchema = z
  .number()
  .min(1)
  .max(300)
  .transform(Math.round)
  .optional()
  .catch(undefined);

const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  acc: z.number(),
  speed: z.number().optional(),
});

const fixesSchema = z
  .array(fixSchema.nullable().catch(null))
  .transform((fixes) => fixes.filter((fix) => fix !== null));

const liveSchema = z.object({
  type: z.literal('live'),
  run: runStateSchema.optional(),
  figures: z
    .object({
      meters: amount,
      activeSeconds: amount,
      secondsPerKm: amount.optional(),
      heartRate: heartRateSchema,
    })
    .optional(),
});

const recordingSchema = z.object({
  type: z.literal('recording'),
  run: runStateSchema,
  recording: z.object({
    startedAt: z.int(),
    endedAt: z.int(),
    utcOffsetMinutes: z.int(),
    activeSeconds: amount,
    meters: amount,
    pauses: z.array(z.object({ from: z.int(), to: z.int() })),
    fixes: fixesSchema,
    steps: z.int().nonnegative().optional(),
    strideMeters: amount.optional(),
    avgHeartRate: heartRateSchema,
  }),
});

const versionSchema = z.object({ version: z.int() });
const watchMessageSchema = z.discriminatedUnion('type', [liveSchema, recordingSchema]);

export type LiveMessage = z.infer<typeof liveSchema>;
export type RecordingMessage = z.infer<typeof recordingSchema>;
export type WatchMessage = LiveMessage | RecordingMessage;
type UnreadableMessage = { type: 'newer' } | { type: 'malformed' };

export function writeMessage(message: PhoneMessage | WatchMessage, sentAt: number): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, sentAt: Math.round(sentAt), ...message });
}

export function readWatchMessage(text: string): WatchMessage | UnreadableMessage {
  try {
    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).version > PROTOCOL_VERSION) return { type: 'newer' };
    return watchMessageSchema.parse(json);
  } catch {
    return { type: 'malformed' };
  }
}
