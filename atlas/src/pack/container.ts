import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import type { MapPack } from './mapPack';

/** Raise it whenever the importer's output changes; a server then rebuilds an older pack from its extract. */
export const PACK_FORMAT = 4;

export const SAMPLE_MAP_ID = `sample-${PACK_FORMAT}`;

// Layout: four 32-bit words (magic, format, header length, total length), a JSON header, then the arrays.
const MAGIC = 0x504e4a42;
const PREFIX_BYTES = 16;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

interface ArraySlot {
  $array: keyof typeof ARRAY_TYPES;
  offset: number;
  length: number;
}
type ArrayView = new (buffer: SharedArrayBuffer, offset: number, length: number) => ArrayBufferView;

export class UnreadablePackError extends Error {}

const aligned = (bytes: number): number => Math.ceil(bytes / 8) * 8;

export function encodePack(pack: MapPack): SharedArrayBuffer {
  const arrays: { bytes: Uint8Array; offset: number }[] = [];
  let bodyBytes = 0;
  const header = Buffer.from(
    JSON.stringify(pack, (_key, value: unknown) => {
      if (!ArrayBuffer.isView(value)) return value;
      const offset = bodyBytes;
      arrays.push({ bytes: new Uint8Array(value.buffer, value.byteOffset, value.byteLength), offset });
      bodyBytes += aligned(value.byteLength);
      return { $array: value.constructor.name, offset, length: (value as Uint8Array).length };
    }),
  );
  const bodyStart = aligned(PREFIX_BYTES + header.length);
  const memory = new SharedArrayBuffer(bodyStart + bodyBytes);
  new Uint32Array(memory).set([MAGIC, PACK_FORMAT, header.length, memory.byteLength]);
  new Uint8Array(memory).set(header, PREFIX_BYTES);
  for (const { bytes, offset } of arrays) new Uint8Array(memory).set(bytes, bodyStart + offset);
  return memory;
}

/** The arrays are views of `memory`, so worker threads can decode the same bytes without a copy. */
export function decodePack(memory: SharedArrayBuffer): MapPack {
  const [magic, format, headerBytes, totalBytes] =
    memory.byteLength < PREFIX_BYTES ? [] : new Uint32Array(memory, 0, 4);
  if (magic !== MAGIC || totalBytes !== memory.byteLength) throw new UnreadablePackError('The map pack is damaged.');
  if (format !== PACK_FORMAT) {
    throw new UnreadablePackError(`The map pack has format ${format}, and this release reads format ${PACK_FORMAT}.`);
  }
  const bodyStart = aligned(PREFIX_BYTES + headerBytes);
  return JSON.parse(Buffer.from(memory, PREFIX_BYTES, headerBytes).toString(), (_key, value: ArraySlot | null) =>
    value?.$array
      ? new (ARRAY_TYPES[value.$array] as ArrayView)(memory, bodyStart + value.offset, value.length)
      : value,
  ) as MapPack;
}

export function readPackFile(path: string): SharedArrayBuffer {
  const file = openSync(path, 'r');
  try {
    const memory = new SharedArrayBuffer(fstatSync(file).size);
    readSync(file, new Uint8Array(memory));
    return memory;
  } finally {
    closeSync(file);
  }
}
