import { createEmitter } from './createEmitter';

const STORAGE_KEY = 'fakePush:permission';
const POLL_INTERVAL_MS = 2000;

const PERMISSION_PROMPT = {
  title: 'Test notifications',
  message: 'Choose what the phone answers to the permission request.',
  choices: [
    { outcome: 'granted', label: 'Allow' },
    { outcome: 'denied', label: 'Deny' },
  ],
};

const MESSAGE_CHOICES = [
  { outcome: 'tap', label: 'Tap this notification' },
  { outcome: 'cancel', label: 'Dismiss' },
];

/**
 * A Push that records what it receives in `messages` and what it schedules in `reminderTimes`.
 * `chooseOutcome(prompt)` stands in for the permission prompt and for a notification's banner.
 */
export function createFakePush({ asyncStorage, createId }, chooseOutcome) {
  const messageEmitter = createEmitter();
  const tapEmitter = createEmitter();
  let hasPendingTap = false;

  async function getPermission() {
    const [[, permission]] = await asyncStorage.multiGet([STORAGE_KEY]);
    return permission ?? 'undetermined';
  }

  async function choosePermission() {
    const outcome = await chooseOutcome(PERMISSION_PROMPT);
    if (outcome !== 'cancel') await asyncStorage.multiSet([[STORAGE_KEY, outcome]]);
  }

  const push = {
    token: null,
    messages: [],
    reminderTimes: [],
    getPermission,
    openSettings: choosePermission,
    onMessage: messageEmitter.subscribe,

    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await choosePermission();
      return getPermission();
    },

    // One token per launch, so that a restart does not receive earlier messages again.
    getToken: async () => (push.token ??= `fake-${createId()}`),

    onTap(listener) {
      function consumeTap() {
        hasPendingTap = false;
        listener();
      }
      if (hasPendingTap) consumeTap();
      return tapEmitter.subscribe(consumeTap);
    },

    async replaceReminders({ times }) {
      push.reminderTimes = times;
    },

    tapNotification() {
      hasPendingTap = true;
      tapEmitter.emitEvent();
    },

    async receiveMessage({ title, body }) {
      push.messages.push({ title, body });
      messageEmitter.emitEvent({ title, body });
      const outcome = await chooseOutcome({ title, message: body, choices: MESSAGE_CHOICES });
      if (outcome === 'tap') push.tapNotification();
    },
  };
  return push;
}

/** Returns a fake Push that also receives what the dev server at `apiUrl` sends to its token. */
export function createPollingPush({ apiUrl, ...services }, chooseOutcome) {
  const push = createFakePush(services, chooseOutcome);
  let receivedCount = 0;

  async function receiveNewMessages() {
    const inbox = await (await fetch(`${apiUrl}/dev/messages`)).json();
    const messages = inbox.filter(({ channel, to }) => channel === 'push' && to === push.token);
    for (const { subject, text } of messages.slice(receivedCount)) {
      await push.receiveMessage({ title: subject, body: text });
    }
    receivedCount = messages.length;
  }

  async function pollInbox() {
    // The request rejects while the dev server is unreachable, and the next poll retries it.
    if (push.token) await Promise.allSettled([receiveNewMessages()]);
    setTimeout(pollInbox, POLL_INTERVAL_MS);
  }

  pollInbox();
  return push;
}
