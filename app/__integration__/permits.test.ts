import { NO_RESULT_NOTE } from '@bjnav/core/api';
import { beijingIso } from '@bjnav/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { Client, HEBEI_CAR } from './client';
import {
  backgroundTasks,
  currentScreen,
  happen,
  launch,
  launchSignedIn,
  leaveAndReturn,
  open,
  openAuthSessionAsync,
  press,
  runBackgroundTasks,
  settle,
  world,
} from './phone';
import { store } from '@/app/store';
import { reminderSwitched } from '@/features/permits/permitsSlice';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { saveVehicle } from '@/features/vehicles/saveVehicle';
import { selectTraits } from '@/features/vehicles/traits';
import { permitRecorded, recordedPermitRemoved } from '@/features/vehicles/vehiclesSlice';
import { navigationRef } from '@/navigation/navigationRef';
import { notificationCentre, PERMISSION } from '@/testing/notificationCentre';

/** The same user on another device, who also plays the stand-in. */
let elsewhere: Client;
beforeEach(async () => {
  elsewhere = await Client.register(world.api);
});

const scheduledTimes = () => [...notificationCentre.scheduled.values()].map(({ trigger }) => beijingIso(trigger!.date));

describe('applying', () => {
  beforeEach(async () => {
    store.dispatch(saveVehicle(randomUUID(), HEBEI_CAR));
    await launchSignedIn();
    await open('Permits');
  });

  async function link() {
    await press('link-prompt-action');
    await press('link');
  }

  it('is off until the handoff is agreed to, and again after unlinking', async () => {
    expect(screen.getByTestId('new-application')).toBeDisabled();
    openAuthSessionAsync.mockResolvedValueOnce({
      type: 'success',
      url: 'bjnav://official-link?state=a&error=access_denied',
    });
    await link();
    expect(screen.getByText(/Nothing was linked/)).toBeVisible();
    await press('link');
    expect(screen.getByTestId('new-application')).toBeEnabled();
    expect(screen.getByText('Linked (simulated)')).toBeVisible();

    for (const step of ['link-state', 'unlink', 'sheet-confirm', 'back']) await press(step);
    expect(screen.getByTestId('new-application')).toBeDisabled();
  });

  it('points to recording a permit when the server has no authority', async () => {
    world.api.data.accounts[0].link = 'unavailable';
    await open('OfficialLink');
    expect(screen.queryByTestId('link')).toBeNull();
    expect(screen.getByTestId('link-prompt')).toHaveTextContent(/not connected to a permit authority.*Record a permit/);
    await press('link-prompt-action');
    expect(screen.getByTestId('hold-permit')).toBeOnTheScreen();
  });

  it('sends one application for a double tap whose answer is lost, and its retry', async () => {
    await link();
    await press('new-application');
    world.unanswered = /POST \/permits$/;
    fireEvent.press(screen.getByTestId('submit-application'));
    await press('submit-application');
    await elsewhere.decide((await elsewhere.applications())[0].id, 'reject');
    world.unanswered = null;
    await press('retry');
    expect(currentScreen()).toBe('PermitDetail');
    expect(await elsewhere.applications()).toMatchObject([{ plate: HEBEI_CAR.plate, days: 7 }]);
  });

  it('prompts to relink on a 403, and keeps what was chosen', async () => {
    await link();
    await press('new-application');
    await press('application-type-sixRing');
    await press('application-start');
    await press('day-2027-01-08');
    await elsewhere.ok('POST', '/demo/authority/expire-link');
    await press('submit-application');
    expect(screen.getByText('Link expired')).toBeVisible();

    await link();
    await press('submit-application');
    expect(await elsewhere.applications()).toMatchObject([{ permitType: 'sixRing', requestedStart: '2027-01-08' }]);
  });
});

describe('results', () => {
  let id: string;
  let vehicleId: string;
  beforeEach(async () => {
    ({ id, vehicleId } = await elsewhere.apply());
    await launchSignedIn();
  });

  it('acceptance 9: an approval is pushed, labelled as simulated, and a tap opens that application', async () => {
    await elsewhere.decide(id, 'approve');
    await settle(20_000);
    expect(notificationCentre.shown).toMatchObject([{ content: { title: 'Entry permit: Approved (simulated)' } }]);

    await happen(() => notificationCentre.tap(notificationCentre.shown[0]));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'PermitDetail', params: { applicationId: id } });
    expect(screen.getByText('Valid 6 Jan to 12 Jan')).toBeVisible();
    expect(screen.getAllByTestId('history-step')).toHaveLength(3);
  });

  it('reaches a closed app through the background task, and a tap starts the app on the application', async () => {
    screen.unmount();
    await elsewhere.decide(id, 'reject');
    await runBackgroundTasks();
    expect(backgroundTasks.size).toBe(0);

    notificationCentre.tap(notificationCentre.shown[0]);
    await launch();
    expect(screen.getByTestId('application-status')).toHaveTextContent('Rejected (simulated)');
    expect(notificationCentre.shown).toHaveLength(1);
  });

  it("passes on the server's 7-day limit", async () => {
    Object.assign(world.api.data.accounts[0].applications[0], {
      status: 'failed',
      note: NO_RESULT_NOTE,
      unannounced: true,
    });
    await leaveAndReturn();
    expect(notificationCentre.shown[0].content.body).toContain('No result after 7 days: check official channel');
  });

  it('announces once when the acknowledgement does not get through', async () => {
    await elsewhere.decide(id, 'approve');
    world.unreachable = /announced/;
    await leaveAndReturn();
    await leaveAndReturn();
    world.unreachable = null;
    await settle(20_000);
    expect(notificationCentre.shown).toHaveLength(1);
    expect(await elsewhere.applications()).toMatchObject([{ unannounced: false }]);
  });

  it('gives a recorded permit and its reminder over to an official one, and does not revive it at a revocation', async () => {
    await happen(() => {
      store.dispatch(permitRecorded({ id: 'held', vehicleId, type: 'sixRing', from: '2027-01-05', to: '2027-01-11' }));
      store.dispatch(reminderSwitched({ id: 'held', enabled: true }));
    });
    world.api.data.accounts[0].applications[0].simulated = false;
    await elsewhere.decide(id, 'approve');
    await leaveAndReturn();
    expect(scheduledTimes()).toEqual(['2027-01-11T09:00:00+08:00']);
    await open('RecordPermit', { vehicleId });
    expect(screen.getByTestId('save-permit')).toBeDisabled();

    await elsewhere.decide(id, 'reject');
    await leaveAndReturn();
    expect([selectTraits(store.getState(), vehicleId)!.permits, scheduledTimes()]).toEqual([[], []]);
  });

  it('stays silent with the toggle off, and still gives the permit to routes for that plate alone', async () => {
    await open('Permits');
    await press('results-toggle');
    await elsewhere.decide(id, 'approve');
    await leaveAndReturn();
    expect(notificationCentre.shown).toEqual([]);

    const permits = () => selectTraits(store.getState(), vehicleId)!.permits;
    expect(permits()).toEqual([{ type: 'withinSixRing', from: '2027-01-06', to: '2027-01-12', simulated: true }]);
    await happen(() => store.dispatch(saveVehicle(vehicleId, { ...HEBEI_CAR, plate: '冀B12345' })));
    expect(permits()).toEqual([]);
  });
});

describe('reminders', () => {
  async function openPermit(validTo: string) {
    const { id } = await elsewhere.apply();
    await elsewhere.decide(id, 'approve', validTo);
    await elsewhere.ok('POST', `/permits/${id}/announced`, { status: 'approved' });
    store.dispatch(settingsChanged({ leadDays: 2 }));
    await launchSignedIn();
    await open('PermitDetail', { applicationId: id });
    return id;
  }

  it('acceptance 10: valid for 5 more days with a lead time of 2, it is scheduled 3 days ahead at 09:00', async () => {
    notificationCentre.permission = PERMISSION.notAsked;
    await openPermit('2027-01-11');
    await press('reminder-toggle');
    expect(scheduledTimes()).toEqual(['2027-01-09T09:00:00+08:00']);
    expect([...notificationCentre.scheduled.values()][0].content.title).toBe('Entry permit ends in 2 days (simulated)');
    expect((await elsewhere.applications())[0].reminder.scheduledAt).toBe('2027-01-09T09:00:00+08:00');
  });

  it('moves with the lead time and a sync, and is cancelled by its switch, offline too, and by deletion', async () => {
    const id = await openPermit('2027-01-11');
    await press('reminder-toggle');
    await happen(() => store.dispatch(settingsChanged({ leadDays: 3 })));
    expect(scheduledTimes()).toEqual(['2027-01-08T09:00:00+08:00']);
    expect((await elsewhere.applications())[0].reminder.leadDays).toBe(3);

    await elsewhere.decide(id, 'approve', '2027-01-13');
    world.unreachable = /./;
    await press('sync');
    await press('reminder-toggle');
    expect(scheduledTimes()).toEqual([]);
    await press('reminder-toggle');
    world.unreachable = null;
    await press('retry');
    expect(scheduledTimes()).toEqual(['2027-01-10T09:00:00+08:00']);

    await press('delete-application');
    await press('sheet-confirm');
    expect([scheduledTimes(), await elsewhere.applications(), currentScreen()]).toEqual([[], [], 'Map']);
  });

  it('says so when only its moment is past, and fires nothing', async () => {
    await openPermit('2027-01-08');
    await press('reminder-toggle');
    expect(screen.getByText('The reminder time, 6 Jan 09:00, has passed')).toBeVisible();
    expect([scheduledTimes(), notificationCentre.shown]).toEqual([[], []]);
  });

  it('is disabled once the last valid day is past', async () => {
    await openPermit('2027-01-05');
    expect(screen.getByTestId('reminder-toggle')).toBeDisabled();
  });

  it("works for a guest's self-reported permit", async () => {
    const vehicleId = randomUUID();
    store.dispatch(saveVehicle(vehicleId, HEBEI_CAR));
    store.dispatch(permitRecorded({ id: 'held', vehicleId, type: 'sixRing', from: '2027-01-06', to: '2027-01-12' }));
    await launch();
    await press('tab-vehicles');
    await press('reminder-toggle');
    expect(scheduledTimes()).toEqual(['2027-01-11T09:00:00+08:00']);

    await open('SignIn');
    await happen(() => notificationCentre.tap([...notificationCentre.scheduled.values()][0]));
    expect(currentScreen()).toBe('Vehicles');
    await happen(() => store.dispatch(recordedPermitRemoved('held')));
    expect(scheduledTimes()).toEqual([]);
  });

  it('acceptance 11: with notifications denied, both toggles show "Permission needed" and open the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    notificationCentre.permission = PERMISSION.denied;
    await openPermit('2027-01-11');
    for (const toggle of ['reminder-toggle', 'results-toggle']) {
      expect(screen.getByTestId(toggle)).toHaveTextContent(/Permission needed/);
      await press(toggle);
      await open('Permits');
    }
    expect(openSettings).toHaveBeenCalledTimes(2);
    expect(scheduledTimes()).toEqual([]);
  });
});
