import { findGrow } from '@/database/grows/grow.repository';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import { toLocalDate } from '@/domain/localDate';
import { signOut } from '@/services/auth/session.service';
import { changeGrow, moveGrowStage } from '@/services/grows/grow.service';
import { setTaskStatus } from '@/services/plan/task.service';
import { logDueWatering } from '@/services/plan/watering.service';
import { rebuildReminders } from '@/services/reminders/reminder.service';
import { useSettingsStore } from '@/stores/settings.store';
import { TODAY } from '../../support/builders';
import {
  createSubscribedDevice,
  setEntitlement,
} from '../../support/testDevice';

/** On day 25 the grow has a watering and a leaf check due. */
async function createDeviceWithGrow(fields: Partial<SampleGrow> = {}) {
  const device = await createSubscribedDevice();
  const { notifier } = device.adapters;
  notifier.permission = 'granted';
  const growId = createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 25,
    potCount: 4,
    ...fields,
  });

  async function listRebuiltReminders() {
    await rebuildReminders(device.scope);
    return [...notifier.scheduled.values()];
  }

  async function findRebuiltReminder(date: string) {
    return (await listRebuiltReminders()).find(
      ({ time }) => toLocalDate(time) === date
    );
  }

  return {
    ...device,
    notifier,
    growId,
    listRebuiltReminders,
    findRebuiltReminder,
  };
}

describe('content', () => {
  it('leaves out a completed task', async () => {
    const { scope, growId, findRebuiltReminder } = await createDeviceWithGrow();
    setTaskStatus(scope, growId, 'checkLeaves', 'done');

    expect(await findRebuiltReminder(TODAY)).toMatchObject({
      title: '1 task today',
      body: 'Water 4 pots',
    });
  });

  it('schedules nothing on a day without tasks', async () => {
    const { scope, growId, listRebuiltReminders } =
      await createDeviceWithGrow();
    setTaskStatus(scope, growId, 'checkLeaves', 'done');
    logDueWatering(scope, growId);

    const [firstReminder] = await listRebuiltReminders();

    expect(firstReminder?.time).toEqual(new Date('2027-06-14T08:00'));
  });

  it('lists the overdue watering after two weeks without a start', async () => {
    const { findRebuiltReminder } = await createDeviceWithGrow();

    expect((await findRebuiltReminder('2027-06-26'))?.body).toContain(
      'Water 4 pots'
    );
  });

  it('follows a moved stage change', async () => {
    const { scope, growId, listRebuiltReminders } =
      await createDeviceWithGrow();
    moveGrowStage(
      scope,
      findGrow(scope.database, growId)!,
      'flowering',
      '2027-06-20'
    );

    const reminders = await listRebuiltReminders();

    expect(
      reminders.find(({ body }) => body.includes('Switch to 12/12'))?.time
    ).toEqual(new Date('2027-06-20T08:00'));
  });

  it('merges the tasks of several grows without naming them', async () => {
    const { scope, findRebuiltReminder } = await createDeviceWithGrow({
      name: 'Northern Lights',
    });
    createSampleGrow(scope, {
      name: 'White Widow',
      dayNumber: 25,
      potCount: 2,
    });

    expect(await findRebuiltReminder(TODAY)).toMatchObject({
      title: '4 tasks today',
      body: 'Water 6 pots (2 grows)\nCheck under the leaves (2 grows)',
    });
  });
});

describe('time', () => {
  it('uses the chosen time', async () => {
    const { findRebuiltReminder } = await createDeviceWithGrow();
    useSettingsStore.setState({ reminderTime: '19:45' });

    expect((await findRebuiltReminder(TODAY))?.time).toEqual(
      new Date('2027-06-12T19:45')
    );
  });

  it('skips today once the time has passed', async () => {
    const { adapters, findRebuiltReminder } = await createDeviceWithGrow();
    adapters.clock.setNow(new Date('2027-06-12T08:00'));

    expect(await findRebuiltReminder(TODAY)).toBeUndefined();
  });

  it('keeps 08:00 across the end of daylight saving', async () => {
    const { adapters, listRebuiltReminders } = await createDeviceWithGrow();
    adapters.clock.setNow(new Date('2027-11-06T07:00'));

    const reminders = await listRebuiltReminders();

    expect(reminders.slice(0, 2).map(({ time }) => time.toISOString())).toEqual(
      ['2027-11-06T15:00:00.000Z', '2027-11-07T16:00:00.000Z']
    );
  });

  it('has one reminder a day after the clock is set back', async () => {
    const { adapters, listRebuiltReminders } = await createDeviceWithGrow();
    adapters.clock.setNow(new Date('2027-06-13T07:00'));
    await listRebuiltReminders();
    adapters.clock.setNow(new Date('2027-06-12T07:00'));

    const dates = (await listRebuiltReminders()).map(({ time }) =>
      toLocalDate(time)
    );

    expect(dates.sort().slice(0, 3)).toEqual([
      '2027-06-12',
      '2027-06-13',
      '2027-06-14',
    ]);
  });
});

describe('cancellation', () => {
  type Device = Awaited<ReturnType<typeof createDeviceWithGrow>>;

  it.each<[string, (device: Device) => unknown]>([
    [
      'the reminder is switched off',
      () => useSettingsStore.setState({ isReminderEnabled: false }),
    ],
    [
      'the permission is withdrawn',
      ({ notifier }) => (notifier.permission = 'denied'),
    ],
    [
      'the subscription expires',
      device => setEntitlement(device, 'premium', 'expired'),
    ],
    [
      'the grow is finished',
      ({ scope, growId }) =>
        changeGrow(scope, findGrow(scope.database, growId)!, {
          finishedOn: TODAY,
        }),
    ],
  ])('leaves no reminder after %s', async (_description, applyChange) => {
    const device = await createDeviceWithGrow();
    await rebuildReminders(device.scope);

    applyChange(device);

    expect(await device.listRebuiltReminders()).toEqual([]);
  });

  it('cancels the reminders on sign-out', async () => {
    const { scope, notifier } = await createDeviceWithGrow();
    await rebuildReminders(scope);

    await signOut(scope);

    expect(notifier.scheduled.size).toBe(0);
  });

  it('leaves no reminder when sign-out interrupts a rebuild', async () => {
    const { scope, notifier } = await createDeviceWithGrow();

    await Promise.all([rebuildReminders(scope), signOut(scope)]);

    expect(notifier.scheduled.size).toBe(0);
  });

  it('schedules each day once when rebuilds overlap', async () => {
    const { scope, notifier } = await createDeviceWithGrow();

    await Promise.all([rebuildReminders(scope), rebuildReminders(scope)]);

    expect(notifier.scheduled.size).toBe(30);
  });

  it('rebuilds after a failed rebuild', async () => {
    const { scope, notifier, listRebuiltReminders } =
      await createDeviceWithGrow();
    jest
      .spyOn(notifier, 'schedule')
      .mockRejectedValueOnce(new Error('scheduling failed'));
    await expect(rebuildReminders(scope)).rejects.toThrow('scheduling failed');

    expect(await listRebuiltReminders()).toHaveLength(30);
  });
});
