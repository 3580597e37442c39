import { describe, expect, test, vi } from 'vitest';
import { missedItemsJob } from '../src/missedItems/job.js';
import { createItem, createTeamOwner, pairDevice } from './support/clients.js';
import { createMember, getMemberPath } from './support/members.js';
import {
  createSubscribedTeam,
  runJobAt,
  subscribeToConsumer,
} from './support/missedItems.js';
import { clock, sentMails, services } from './support/testServer.js';

const DEADLINE = '2027-01-12T10:30-06:00';

describe('subscriptions', () => {
  test('an account lists only its own', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    await createSubscribedTeam();

    const { body } = await owner.api.get('/missed-item-subscriptions');

    expect(body).toEqual({ consumer_ids: [consumer.id] });
  });

  test("another team's account cannot subscribe", async () => {
    const { consumer } = await createSubscribedTeam();

    const response = await subscribeToConsumer(
      await createTeamOwner(),
      consumer,
    );

    expect(response.body.error.code).toBe('forbidden');
  });

  test('each subscribed member gets an e-mail, and no other member does', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    const subscriber = await createMember(owner, 'viewer');
    await createMember(owner, 'caregiver');
    await subscribeToConsumer(subscriber, consumer).expect(204);

    const mails = await runJobAt(DEADLINE);

    expect(mails.map(mail => mail.to).sort()).toEqual(
      [owner.profile.email, subscriber.profile.email].sort(),
    );
  });

  test('a removed member gets no e-mail', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    const member = await createMember(owner, 'caregiver');
    await subscribeToConsumer(member, consumer).expect(204);
    await owner.api.delete(getMemberPath(member)).expect(204);

    expect(await runJobAt(DEADLINE)).toMatchObject([
      { to: owner.profile.email },
    ]);
  });

  test('unsubscribing stops the e-mails', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    await owner.api
      .delete(`/missed-item-subscriptions/${consumer.id}`)
      .expect(204);

    expect(await runJobAt(DEADLINE)).toEqual([]);
  });
});

describe('delivery', () => {
  test('an item is e-mailed once a day', async () => {
    const { owner } = await createSubscribedTeam();

    expect(await runJobAt(DEADLINE)).toMatchObject([
      { to: owner.profile.email },
    ]);
    expect(await runJobAt('2027-01-12T11:00-06:00')).toEqual([]);
    expect(await runJobAt('2027-01-13T10:30-06:00')).toHaveLength(1);
  });

  test('parallel runs send one e-mail per subscription', async () => {
    const teams = [
      await createSubscribedTeam(),
      await createSubscribedTeam(),
      await createSubscribedTeam(),
    ];
    clock.setTime(DEADLINE);
    sentMails.length = 0;

    await Promise.all(
      Array.from({ length: 8 }, () => missedItemsJob.run(services)),
    );

    expect(sentMails.map(mail => mail.to).sort()).toEqual(
      teams.map(team => team.owner.profile.email).sort(),
    );
  });

  test('a failed e-mail is sent again after 5 minutes', async () => {
    await createSubscribedTeam();
    vi.spyOn(services.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('connection refused'),
    );

    expect(await runJobAt(DEADLINE)).toEqual([]);
    expect(await runJobAt('2027-01-12T10:34-06:00')).toEqual([]);
    expect(await runJobAt('2027-01-12T10:35-06:00')).toHaveLength(1);
  });

  test('a failed e-mail does not delay other subscribers', async () => {
    await createSubscribedTeam();
    await createSubscribedTeam();
    vi.spyOn(services.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('mailbox unavailable'),
    );

    expect(await runJobAt(DEADLINE)).toHaveLength(1);
  });

  test('after 3 days of downtime, one e-mail lists the items of the last 12 hours', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    await createItem(owner, consumer, { daily_time: '12:00' });
    await createItem(owner, consumer, { daily_time: '20:00' });

    const mails = await runJobAt('2027-01-15T13:00-06:00');

    expect(mails).toMatchObject([
      { subject: "Maya hasn't marked 2 items done" },
    ]);
    expect(mails[0].text.match(/\d+:00/g)).toEqual(['10:00', '12:00']);
  });
});

describe('content', () => {
  test.each([
    [
      '10:28',
      "Maya hasn't marked “Feed the cat” done",
      /last synced at 10:28\sAM CST, so it is on and connected/,
    ],
    [
      '10:01',
      "Maya hasn't marked “Feed the cat” done",
      /last synced at 10:01\sAM CST\. Anything marked done after that/,
    ],
    [
      '09:40',
      "Maya's phone is out of contact: check on “Feed the cat”",
      /last synced at 9:40\sAM CST, so Steplark can't tell/,
    ],
  ])(
    'a last sync at %s gives the subject: %s',
    async (syncTime, expectedSubject, expectedText) => {
      const { owner, consumer } = await createSubscribedTeam();
      clock.setTime(`2027-01-12T${syncTime}-06:00`);
      await pairDevice(owner, consumer);

      const [mail] = await runJobAt(DEADLINE);

      expect(mail.subject).toBe(expectedSubject);
      expect(mail.text).toMatch(expectedText);
    },
  );

  test('a last sync on an earlier day has its date', async () => {
    const { owner, consumer } = await createSubscribedTeam();
    await pairDevice(owner, consumer);

    const [mail] = await runJobAt('2027-01-13T10:30-06:00');

    expect(mail.text).toMatch(/9:00\sAM CST on Tuesday, January 12/);
  });

  test('a name stays text in the HTML', async () => {
    await createSubscribedTeam({}, { display_name: '<b>Maya</b>' });

    const [mail] = await runJobAt(DEADLINE);

    expect(mail.html).toContain('&lt;b&gt;Maya');
    expect(mail.html).not.toContain('<b>');
  });
});
