import { MAX_VEHICLES } from '@bjnav/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { BEIJING_CAR, Client, HEBEI_CAR } from './client';
import {
  allThatIsStored,
  currentScreen,
  fillInSignIn,
  happen,
  keychain,
  launch,
  launchSignedIn,
  leaveAndReturn,
  open,
  press,
  settle,
  type,
  world,
} from './phone';
import { store } from '@/app/store';
import { serverVehicleSeen } from '@/features/account/accountSlice';
import { signOut } from '@/features/account/sessionThunks';
import { CommentList } from '@/features/comments/CommentList';
import { reminderSwitched } from '@/features/permits/permitsSlice';
import { saveVehicle } from '@/features/vehicles/saveVehicle';
import { selectTraits } from '@/features/vehicles/traits';
import {
  permitRecorded,
  selectRecordedPermits,
  selectVehicles,
  vehicleRemoved,
} from '@/features/vehicles/vehiclesSlice';
import { FIXED_POINT } from '@/testing/fakeApi';
import { notificationCentre } from '@/testing/notificationCentre';
import { renderInApp } from '@/testing/render';

/** The same user on another device. */
let elsewhere: Client;
beforeEach(async () => {
  elsewhere = await Client.register(world.api);
});

function addVehicle(fields: typeof HEBEI_CAR | typeof BEIJING_CAR) {
  const id = randomUUID();
  store.dispatch(saveVehicle(id, fields));
  return id;
}

const platesHere = () => selectVehicles(store.getState()).map(({ plate }) => plate);
const platesThere = () => world.api.data.accounts[0].vehicles.map(({ plate }) => plate);
const endSessions = () => world.api.data.accounts[0].tokens.clear();

async function holdPermitWithReminder() {
  const { id } = await elsewhere.apply();
  await elsewhere.decide(id, 'approve');
  await elsewhere.ok('PUT', `/permits/${id}/reminder`, { enabled: true, leadDays: 1 });
}

describe('signing in', () => {
  it('acceptance 8: a guest who taps the permit card gets Sign-in, and comes back after it', async () => {
    addVehicle(HEBEI_CAR);
    await launch();
    await press('tab-vehicles');
    await press('permit-card');
    expect(currentScreen()).toBe('SignIn');

    await fillInSignIn();
    await press('keep-vehicles');
    expect(currentScreen()).toBe('Vehicles');
    expect(platesThere()).toEqual([]);
    expect(keychain.size).toBe(1);
    expect(await allThatIsStored()).not.toContain([...keychain.values()][0]);
  });

  it('says what is wrong with the form, and resets a forgotten password', async () => {
    await launch();
    await open('SignIn');
    await press('sign-in-submit');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
    await type('email', 'owner@example.com');
    await type('password', 'forgotten');
    await press('sign-in-submit');
    expect(screen.getByText('The email or password is wrong.')).toBeVisible();

    fireEvent.press(screen.getByLabelText('Show password'));
    expect(screen.getByTestId('password')).toHaveProp('secureTextEntry', false);

    await press('to-reset');
    await press('send-reset');
    await type('reset-code', world.api.data.accounts[0].resetCode!);
    await type('password', 'a new password');
    await press('set-password');
    expect([currentScreen(), store.getState().account.user?.email]).toEqual(['Map', 'owner@example.com']);
  });

  it('goes to Sign-in on a 401, and back to what was typed', async () => {
    await launchSignedIn();
    await open('Feedback', { pointId: FIXED_POINT.id });
    await type('feedback-text', '这个摄像头已经拆除了。');
    endSessions();
    await press('send-feedback');
    expect(currentScreen()).toBe('SignIn');

    await fillInSignIn();
    await press('send-feedback');
    expect(screen.getByText('Feedback sent')).toBeVisible();
    expect(world.api.data.feedback).toEqual([
      { category: 'data', text: '这个摄像头已经拆除了。', pointId: FIXED_POINT.id },
    ]);
  });

  it("opens no screen for a 401 in the background, and gives the next user nothing of the last one's", async () => {
    await holdPermitWithReminder();
    await Client.register(world.api, 'next@example.com');
    await launchSignedIn();
    endSessions();
    await leaveAndReturn();
    expect([currentScreen(), platesHere()]).toEqual(['Map', [HEBEI_CAR.plate]]);

    await open('SignIn');
    await fillInSignIn('next@example.com');
    expect(await allThatIsStored()).not.toContain(HEBEI_CAR.plate);
    expect(world.api.data.accounts[1].vehicles).toEqual([]);
  });

  it('drops a token left in the keychain by an earlier install', async () => {
    keychain.set('bjnav.session', elsewhere.token);
    await launch();
    expect(keychain.size).toBe(0);
  });
});

describe('vehicles', () => {
  it("uploads the guest's vehicles without duplicates, keeping their recorded permits", async () => {
    const twin = await elsewhere.upload();
    const vehicleId = addVehicle(HEBEI_CAR);
    addVehicle(BEIJING_CAR);
    store.dispatch(permitRecorded({ id: 'held', vehicleId, type: 'sixRing', from: '2027-01-06', to: '2027-01-12' }));
    await launch();
    await open('SignIn');
    await fillInSignIn();
    expect(platesHere()).toHaveLength(2);

    await press('upload-vehicles');
    expect(platesThere()).toEqual([HEBEI_CAR.plate, BEIJING_CAR.plate]);
    expect(selectVehicles(store.getState())).toEqual(world.api.data.accounts[0].vehicles);
    expect(selectRecordedPermits(store.getState())).toMatchObject([{ vehicleId: twin.id }]);
  });

  it('sends what was changed offline once it can, even two swapped plates', async () => {
    const third = { ...HEBEI_CAR, plate: '津A11111' };
    const [first, second, gone] = [
      await elsewhere.upload(),
      await elsewhere.upload(BEIJING_CAR),
      await elsewhere.upload(third),
    ];
    await launchSignedIn();
    world.unreachable = /./;
    await happen(() => {
      store.dispatch(saveVehicle(first.id, { ...BEIJING_CAR, truck: true }));
      store.dispatch(saveVehicle(second.id, HEBEI_CAR));
      store.dispatch(vehicleRemoved(gone.id));
    });
    world.unreachable = null;
    await settle(20_000);

    expect(platesHere()).toEqual([BEIJING_CAR.plate, HEBEI_CAR.plate]);
    expect(new Set(world.api.data.accounts[0].vehicles)).toEqual(new Set(selectVehicles(store.getState())));
    expect(selectVehicles(store.getState())[0].truck).toBe(true);
  });

  it('keeps on the device a vehicle that a full account refuses', async () => {
    await launchSignedIn();
    for (let n = 0; n < MAX_VEHICLES; n++) await elsewhere.upload({ ...HEBEI_CAR, plate: `冀B${10_000 + n}` });
    await happen(() => addVehicle(BEIJING_CAR));
    expect(selectVehicles(store.getState())[0]).toMatchObject({ ...BEIJING_CAR, ownerId: null });
    expect(platesHere()).toHaveLength(MAX_VEHICLES + 1);
  });

  it('follows another device, and fetches again a vehicle that damaged storage lost', async () => {
    const { id } = await elsewhere.upload();
    await launchSignedIn();
    await elsewhere.ok('DELETE', `/vehicles/${id}`);
    const lost = await elsewhere.upload(BEIJING_CAR);
    await happen(() => store.dispatch(serverVehicleSeen(lost)));
    await leaveAndReturn();
    expect([platesHere(), platesThere()]).toEqual([[BEIJING_CAR.plate], [BEIJING_CAR.plate]]);
  });
});

describe('signing out', () => {
  const permit = { type: 'sixRing', from: '2027-01-06', to: '2027-01-12' } as const;

  async function leaveWithRecordedPermit() {
    const { id } = await elsewhere.upload();
    await launchSignedIn();
    await happen(() => {
      store.dispatch(permitRecorded({ ...permit, id: 'held', vehicleId: id }));
      store.dispatch(reminderSwitched({ id: 'held', enabled: true }));
    });
    await happen(() => store.dispatch(signOut()));
    await open('SignIn');
    return id;
  }

  it('gives back a recorded permit and its reminder at the next sign-in', async () => {
    await AsyncStorage.setItem('damaged.user.vehicles.1', HEBEI_CAR.plate);
    const id = await leaveWithRecordedPermit();
    expect(await allThatIsStored()).not.toContain(HEBEI_CAR.plate);
    expect(notificationCentre.scheduled.size).toBe(0);
    await fillInSignIn();
    expect([selectTraits(store.getState(), id)!.permits, notificationCentre.scheduled.size]).toEqual([[permit], 1]);
  });

  it('does not give it to a vehicle whose plate was changed meanwhile', async () => {
    const id = await leaveWithRecordedPermit();
    await elsewhere.ok('PUT', `/vehicles/${id}`, { ...HEBEI_CAR, plate: '冀A12354' });
    await fillInSignIn();
    expect(selectTraits(store.getState(), id)!.permits).toEqual([]);
  });

  it('keeps a vehicle that never reached the server', async () => {
    await elsewhere.upload();
    await launchSignedIn();
    world.unreachable = /./;
    await happen(() => addVehicle(BEIJING_CAR));
    await happen(() => store.dispatch(signOut()));
    expect(selectVehicles(store.getState())).toMatchObject([{ ...BEIJING_CAR, ownerId: null }]);
  });
});

describe('the account screen', () => {
  beforeEach(async () => {
    addVehicle(BEIJING_CAR);
    await holdPermitWithReminder();
    await launchSignedIn();
    await open('Account');
    expect([notificationCentre.shown.length, notificationCentre.scheduled.size]).toEqual([1, 1]);
  });

  async function expectNothingOfTheAccount() {
    expect(await allThatIsStored()).not.toMatch(new RegExp(`owner@|${HEBEI_CAR.plate}|00000000-0000`));
    expect([keychain.size, notificationCentre.shown.length, notificationCentre.scheduled.size]).toEqual([0, 0, 0]);
    expect(currentScreen()).toBe('Map');
  }

  it('saves a nickname', async () => {
    await type('nickname', '老司机');
    await press('save-nickname');
    expect(screen.getByText('Nickname saved')).toBeVisible();
    expect(world.api.data.accounts[0].user.nickname).toBe('老司机');
  });

  it('signs out leaving nothing of the account on the device, and all of it on the server', async () => {
    await press('sign-out');
    await press('sheet-confirm');
    await expectNothingOfTheAccount();
    expect([platesHere(), platesThere()]).toEqual([[BEIJING_CAR.plate], [HEBEI_CAR.plate]]);
    expect([...world.api.data.accounts[0].tokens]).toEqual([elsewhere.token]);
  });

  it('drops an account that was deleted on another device', async () => {
    await press('back');
    await elsewhere.ok('POST', '/account/deletion', {});
    await leaveAndReturn();
    await expectNothingOfTheAccount();
  });

  it('acceptance 12: a typed confirmation signs out, clears the device and marks the record, even if the answer is lost once', async () => {
    await press('request-deletion');
    expect(screen.getByTestId('sheet-confirm')).toBeDisabled();
    await type('deletion-word', 'delete ');
    world.unanswered = /deletion/;
    await press('sheet-confirm');
    world.unanswered = null;
    await press('sheet-confirm');

    await expectNothingOfTheAccount();
    expect(platesHere()).toEqual([]);
    expect(world.api.data.accounts[0].user.deletionRequestedAt).toEqual(expect.any(String));
  });
});

describe('comments', () => {
  const showComments = async () => {
    await renderInApp(<CommentList pointId={FIXED_POINT.id} />);
    await settle();
  };

  it('pages them for a guest, who is asked to sign in, and retries after a failure', async () => {
    for (let n = 1; n <= 21; n++)
      await elsewhere.ok('POST', '/comments', { pointId: FIXED_POINT.id, text: `第${n}条` });
    world.unreachable = /./;
    await showComments();
    world.unreachable = null;
    await press('retry');
    expect(screen.getAllByTestId('comment')).toHaveLength(20);
    await press('more-comments');
    expect(screen.getAllByTestId('comment')).toHaveLength(21);
    expect(screen.getByText('Sign in to comment')).toBeVisible();
    expect(screen.queryByTestId('comment-text')).toBeNull();
  });

  it('keeps a draft when the sheet closes, and shows it once posted', async () => {
    await launchSignedIn();
    screen.unmount();
    await showComments();
    await type('comment-text', '👍🏽'.repeat(301));
    await press('post-comment');
    expect(screen.getByRole('alert')).toHaveTextContent('Use 1 to 300 characters');
    await type('comment-text', '注意限速');
    screen.unmount();

    await showComments();
    await press('post-comment');
    expect(screen.getByTestId('comment')).toHaveTextContent(/Driver 1000.*注意限速/);
    expect(screen.getByTestId('comment-text')).toHaveDisplayValue('');
  });
});
