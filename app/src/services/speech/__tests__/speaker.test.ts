import fc from 'fast-check';
import { expoAudio, expoSpeech, speechEngine, VOICES } from '@/testing/speechEngine';
import { createSpeaker } from '../speaker';
import { createVoiceList } from '../voiceList';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const heard = () => speechEngine.spoken.map(({ text }) => text);
const playing = () => speechEngine.queue.map(({ text }) => text);

function setUp() {
  speechEngine.reset();
  const settings = { voiceId: null as string | null, voiceOff: false };
  return { settings, speaker: createSpeaker(createVoiceList(), () => settings) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the voice of a prompt', () => {
  it('is the default Mandarin one, then the chosen one from the next prompt on', async () => {
    const { speaker, settings } = setUp();
    speaker.say('一');
    speaker.say('二');
    await pass();
    settings.voiceId = VOICES.taiwan.identifier;
    speechEngine.finish();
    await pass();
    expect(speechEngine.spoken).toMatchObject([
      { text: '一', voice: VOICES.mandarin.identifier, language: 'zh-CN' },
      { text: '二', voice: VOICES.taiwan.identifier },
    ]);
  });

  it('falls back when the chosen one is removed in the middle of a trip', async () => {
    const { speaker, settings } = setUp();
    settings.voiceId = VOICES.taiwan.identifier;
    speaker.say('一');
    await pass();
    speechEngine.voices = [VOICES.english, VOICES.mandarin];
    speaker.say('二', { urgent: true });
    await pass();
    expect(speechEngine.spoken.map(({ voice }) => voice)).toEqual([
      VOICES.taiwan.identifier,
      VOICES.mandarin.identifier,
    ]);
  });

  it.each([[[VOICES.english]], [[VOICES.english, VOICES.cantonese]], [[]]])(
    'is never a stand-in for Mandarin (%#)',
    async (voices) => {
      const { speaker } = setUp();
      speechEngine.voices = voices;
      speaker.say('右转');
      await pass();
      expect(heard()).toEqual([]);
    },
  );
});

describe('taking turns', () => {
  it('keeps only the newest waiting prompt', async () => {
    const { speaker } = setUp();
    for (const text of ['一', '二', '三']) speaker.say(text);
    await pass();
    speechEngine.finish();
    await pass();
    expect(heard()).toEqual(['一', '三']);
  });

  it('drops a prompt that waited too long', async () => {
    const { speaker } = setUp();
    speaker.say('前方五百米靠右行驶，进入北四环东路');
    speaker.say('二');
    await pass();
    speechEngine.queue[0].onStart!();
    await pass(7_000);
    speechEngine.finish();
    await pass();
    expect(heard()).toHaveLength(1);
  });

  it('lets an urgent prompt replace the one being spoken and the one waiting', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    speaker.say('二');
    await pass();
    speaker.say('右转', { urgent: true });
    await pass();
    expect(playing()).toEqual(['右转']);
    speechEngine.finish();
    await pass();
    expect(heard()).toEqual(['一', '右转']);
  });

  it('makes a preview wait for a prompt, and cuts a preview for one', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    speaker.preview('试听', VOICES.taiwan.identifier);
    await pass();
    expect(playing()).toEqual(['一']);
    speechEngine.finish();
    await pass();
    expect(playing()).toEqual(['试听']);
    speaker.say('二');
    await pass();
    expect(playing()).toEqual(['二']);
    expect(speaker.status.get().previewing).toBeNull();
  });

  it('gets past a silent engine while timers are paused, as on Android in the background', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    await pass();
    jest.setSystemTime(Date.now() + 60_000);
    speaker.say('二');
    await pass();
    expect(playing()).toEqual(['二']);
  });

  it('says nothing when it is stopped before the engine was reached', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    speaker.stop();
    await pass(10_000);
    expect(heard()).toEqual([]);
  });

  it('gives up on a voice list that never comes', async () => {
    const { speaker } = setUp();
    expoSpeech.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
    speaker.preview('试听', VOICES.mandarin.identifier);
    await pass(5_000);
    expect(speaker.status.get().previewing).toBeNull();
  });

  it('never overlaps, and always ends idle with the audio given back', async () => {
    const steps = {
      say: (speaker) => speaker.say('直行'),
      urgent: (speaker) => speaker.say('右转', { urgent: true }),
      preview: (speaker) => speaker.preview('试听', VOICES.taiwan.identifier),
      stop: (speaker) => speaker.stop(),
      stopPreview: (speaker) => speaker.stopPreview(),
      start: () => speechEngine.queue[0]?.onStart!(),
      finish: speechEngine.finish,
      fail: speechEngine.fail,
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.constantFrom(null, 0, 500, 6_000));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (script) => {
        const { speaker } = setUp();
        for (const [name, pause] of script) {
          steps[name](speaker);
          if (pause !== null) await pass(pause);
          expect(speechEngine.queue.length).toBeLessThanOrEqual(1);
        }
        await pass(30_000);
        expect([playing(), speaker.status.get().previewing, speechEngine.holdsAudio]).toEqual([[], null, false]);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('audio on iOS', () => {
  it('sounds in the background and on silent, and ducks music only while speaking', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    await pass();
    expect(speechEngine).toMatchObject({
      holdsAudio: true,
      audioMode: { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' },
    });
    speechEngine.finish();
    await pass(500);
    expect(speechEngine.holdsAudio).toBe(false);
  });

  it('asks again when the system will not yet take the audio back', async () => {
    const { speaker } = setUp();
    speaker.say('一');
    await pass();
    expoAudio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('busy'));
    speaker.stop();
    await pass(2_000);
    expect(speechEngine.holdsAudio).toBe(false);
  });
});
