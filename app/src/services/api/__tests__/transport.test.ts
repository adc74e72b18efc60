import { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { z } from 'zod';
import { failureText } from '@/lib/failure';
import { callApi, http } from '../transport';

jest.mock('@/services/session', () => ({ readToken: async () => 'secret' }));

const network = jest.fn();
http.defaults.adapter = network;

const answer = (status: number, data: unknown) =>
  status < 400
    ? network.mockResolvedValue({ status, data })
    : network.mockRejectedValue(new AxiosError('', '', undefined, {}, { status, data }));
const failureOf = (call = {}) => callApi({ url: '/x', ...call }).catch((failure) => failure);

afterEach(() => {
  network.mockReset();
  jest.restoreAllMocks();
});

it('sends the token to the configured server, with a 10 second limit', async () => {
  answer(200, { ok: true });
  expect(await callApi({ url: '/health' })).toEqual({ ok: true });
  expect(network.mock.calls[0][0]).toMatchObject({
    baseURL: 'https://bjnav.invalid',
    timeout: 10_000,
    headers: { Authorization: 'Bearer secret' },
  });
});

it.each([
  [400, 'rejected'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [429, 'tooMany'],
  [503, 'server'],
])('turns status %d into a failure of kind %s', async (status, kind) => {
  answer(status, { code: 'why', message: 'Because.' });
  const failure = await failureOf();
  expect({ ...failure }).toMatchObject({ kind, status, code: 'why' });
  expect(failureText(failure, 'en', { why: 'Our own words' })).toBe('Our own words');
});

it.each([
  ['ETIMEDOUT', /too long/],
  ['ERR_NETWORK', /Check your connection/],
])('gives %s plain words', async (code, words) => {
  network.mockRejectedValue(new AxiosError('', code));
  expect(failureText(await failureOf(), 'en')).toMatch(words);
});

it('refuses a reply of the wrong shape, such as a Wi-Fi sign-in page', async () => {
  answer(200, '<html>');
  expect((await failureOf({ schema: z.object({}) })).kind).toBe('badReply');
});

it('sends nothing over plain HTTP from a release build', async () => {
  answer(200, 'reached');
  jest.replaceProperty(Constants.expoConfig!.extra!, 'apiUrl', 'http://bjnav.invalid');
  expect(await callApi({ url: '/x' })).toBe('reached');
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect((await failureOf()).kind).toBe('misconfigured');
  expect(network).toHaveBeenCalledTimes(1);
});
