/** Strings as UTF-8 in one block, so they sit in shared memory and are decoded only when read. Id 0 is ''. */
export interface StringTable {
  bytes: Uint8Array;
  starts: Uint32Array;
}

export function readString({ bytes, starts }: StringTable, id: number): string {
  return id === 0
    ? ''
    : Buffer.from(bytes.buffer, bytes.byteOffset + starts[id], starts[id + 1] - starts[id]).toString();
}

/** Gives equal strings the same id. */
export class StringTableBuilder {
  private readonly ids = new Map<string, number>([['', 0]]);

  add(text: string): number {
    let id = this.ids.get(text);
    if (id === undefined) this.ids.set(text, (id = this.ids.size));
    return id;
  }

  finish(): StringTable {
    const encoded = [...this.ids.keys()].map((text) => Buffer.from(text));
    const starts = new Uint32Array(encoded.length + 1);
    encoded.forEach((bytes, id) => (starts[id + 1] = starts[id] + bytes.length));
    return { bytes: new Uint8Array(Buffer.concat(encoded)), starts };
  }
}
