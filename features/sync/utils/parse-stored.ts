/** A damaged value reads as a missing one, so that it costs nothing but itself. */
export function parseStored<Value>(key: string, text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch (error) {
    console.warn(`Skipped the damaged value ${key}.`, error);
    return null;
  }
}
