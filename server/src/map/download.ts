import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { InputError } from '../inputError';
import { replaceFile } from './replaceFile';
import type { Report } from './runImport';

const MEGABYTE = 2 ** 20;
const MAX_MEGABYTES = 1000;
const REPORT_EVERY_MEGABYTES = 2;

async function request(url: string): Promise<Response> {
  const response = await fetch(url);
  if (!response.ok) throw new InputError(`${url} answered with status ${response.status}.`);
  return response;
}

async function md5Of(file: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function* withProgress({ body, headers }: Response, report: Report): AsyncGenerator<Uint8Array> {
  const totalBytes = Number(headers.get('content-length'));
  const outOf = totalBytes ? ` of ${Math.ceil(totalBytes / MEGABYTE)}` : '';
  let megabytes = 0;
  let reported = 0;
  for await (const chunk of body ?? []) {
    megabytes += chunk.length / MEGABYTE;
    if (megabytes > MAX_MEGABYTES)
      throw new InputError(`The download is larger than the limit of ${MAX_MEGABYTES} MB.`);
    if (megabytes >= reported + REPORT_EVERY_MEGABYTES) {
      reported = Math.floor(megabytes);
      report(`  ${reported}${outOf} MB`);
    }
    yield chunk;
  }
}

/** Makes `file` a copy of the extract at `url`, checked against the MD5 that is published beside it. */
export async function downloadExtract(url: string, file: string, report: Report): Promise<void> {
  try {
    const published = /^[0-9a-f]{32}\b/.exec((await (await request(`${url}.md5`)).text()).toLowerCase())?.[0];
    if (!published) throw new InputError(`${url}.md5 does not hold a checksum.`);
    if (existsSync(file) && (await md5Of(file)) === published) return report('The downloaded map is up to date.');

    report(`Downloading ${url}`);
    await replaceFile(file, async (unfinished) => {
      await pipeline(withProgress(await request(url), report), createWriteStream(unfinished));
      if ((await md5Of(unfinished)) !== published) {
        throw new InputError('The download does not match its checksum. Try again.');
      }
    });
  } catch (error) {
    // fetch reports a network fault as a TypeError, with the reason as its cause.
    if (!(error instanceof TypeError && error.cause instanceof Error)) throw error;
    throw new InputError(`Cannot download ${url}: ${error.cause.message}.`);
  }
}
