import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back a row of over about 2 MB, and a character takes up to three bytes. */
export const CHUNK_LENGTH = 400_000;

const isHighSurrogate = (code: number): boolean => code >= 0xd800 && code <= 0xdbff;

function split(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

const chunkKeys = (key: string, write: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${key}.${write}.${index}`);

async function removeChunks(key: string, except: string[] = []): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((other) => other.startsWith(`${key}.`) && !except.includes(other))
      .map((old) => AsyncStorage.removeItem(old)),
  );
}

async function read(key: string): Promise<string | null> {
  const index = await AsyncStorage.getItem(key);
  if (index === null) return null;
  const chunks = await Promise.all(index.split(' ').map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return chunks.includes(null) ? null : chunks.join('');
}

// Each write has chunks of its own and its index goes last, so a kill never leaves a mix of two writes.
async function write(key: string, text: string): Promise<void> {
  const chunks = split(text);
  const keys = chunkKeys(key, Math.random().toString(36).slice(2), chunks.length);
  try {
    await AsyncStorage.multiSet(keys.map((chunkKey, index) => [chunkKey, chunks[index]]));
    await AsyncStorage.setItem(key, keys.join(' '));
    await removeChunks(key, keys);
  } catch {
    // The storage is full. What is disposable must not hold the last of the room.
    await removeChunks(key);
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<T>(job: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(job, job);
  lastTurn = turn;
  return turn;
}

/** Storage for a large text that can be fetched again. */
export const chunkedStorage = {
  getItem: (key: string): Promise<string | null> => inTurn(() => read(key)),
  setItem: (key: string, text: string): Promise<void> => inTurn(() => write(key, text)),
  removeItem: (key: string): Promise<void> => inTurn(() => removeChunks(key)),
};
