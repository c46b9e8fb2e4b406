// Signed whole numbers as Protocol Buffers writes them: zigzag, then seven bits a byte. This uses
// arithmetic because JavaScript's bit operators would cut epoch milliseconds to 32 bits.

const BASE = 128;
const MAX_BYTES_PER_NUMBER = 8;

export function writeVarints(numbers: number[]): Buffer {
  const bytes = Buffer.alloc(numbers.length * MAX_BYTES_PER_NUMBER);
  let length = 0;
  for (const number of numbers) {
    let rest = number < 0 ? -number * 2 - 1 : number * 2;
    while (rest >= BASE) {
      const higherBits = Math.floor(rest / BASE);
      bytes[length++] = BASE + (rest - higherBits * BASE);
      rest = higherBits;
    }
    bytes[length++] = rest;
  }
  return bytes.subarray(0, length);
}

export function readVarints(bytes: Buffer): number[] {
  const numbers: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (const byte of bytes) {
    zigzag += (byte % BASE) * weight;
    weight *= BASE;
    if (byte < BASE) {
      numbers.push(zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2);
      zigzag = 0;
      weight = 1;
    }
  }
  return numbers;
}
