import { Failure, toFailure } from '@/lib/failure';
import { readToken } from '@/services/session';
import { type ApiCall, callApi } from './transport';

/** A call for the signed-in user. An answer that arrives after they have left is dropped, so it is never stored. */
export async function callAsMember<T>(call: ApiCall<T>): Promise<T> {
  const token = await readToken();
  return callApi(call).finally(async () => {
    if ((await readToken()) !== token) throw new Failure('cancelled');
  });
}

/** What another device or an earlier try has deleted already counts as done. */
export async function deleteAsMember(url: string): Promise<void> {
  await callAsMember({ method: 'DELETE', url }).catch((error: unknown) => {
    if (toFailure(error).kind !== 'notFound') throw error;
  });
}
