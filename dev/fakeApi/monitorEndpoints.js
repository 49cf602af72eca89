import { millisecondsInDay } from 'date-fns/constants';

import { ApiError } from '../../src/api/ApiError';
import { formatPercent } from '../../src/lib/allocations';
import { publishChange } from './accountEndpoints';

const DEFAULT_MONITOR = {
  state: 'off',
  intervalDays: 30,
  graceDays: 14,
  lastCheckIn: null,
  nextDue: null,
  triggeredAt: null,
  confirmedBy: null,
  verifiers: [],
  notificationLog: [],
  smsAvailable: true,
};

const addDays = (isoTime, dayCount) =>
  new Date(Date.parse(isoTime) + dayCount * millisecondsInDay).toISOString();

function findExclusionReason(person, shares, smsAvailable) {
  if (person.isDeceased) return 'deceased';
  if (!person.email && !person.phone) return 'no_contact';
  if (!person.notifiable) return 'not_notifiable';
  if (shares.length === 0) return 'no_allocation';
  return person.email || smsAvailable ? null : 'sms_unavailable';
}

function buildNotice(person, assets, smsAvailable) {
  const shares = assets.flatMap(({ name, allocations }) =>
    allocations
      .filter(({ beneficiaryId }) => beneficiaryId === person.id)
      .map(({ percent }) => ({ assetName: name, percent })),
  );
  const exclusionReason = findExclusionReason(person, shares, smsAvailable);
  const notice = { beneficiaryId: person.id, beneficiaryName: person.fullName, shares };
  if (exclusionReason) return { ...notice, exclusionReason, channel: null, message: null };
  const message = {
    recipient: person.email ?? person.phone,
    subject: 'A private message',
    text: shares.map((share) => `${share.assetName}: ${formatPercent(share.percent)}`).join('\n'),
  };
  return { ...notice, exclusionReason, channel: person.email ? 'email' : 'sms', message };
}

/** The planner's endpoints. No job runs here: a test sets later states in `account.monitor`. */
export function createMonitorEndpoints({ database, getAccount }) {
  const getCurrentTime = () => new Date(database.clock.getTime()).toISOString();
  const readMonitor = () => ({ ...DEFAULT_MONITOR, ...getAccount().monitor });

  function listNotices() {
    const { records } = getAccount();
    const assets = records.listRecords('asset');
    return records
      .listRecords('beneficiary')
      .sort((first, second) => first.fullName.localeCompare(second.fullName))
      .map((person) => buildNotice(person, assets, readMonitor().smsAvailable));
  }

  function listMissingPrerequisites(verifiers) {
    const isMet = {
      email: Boolean(getAccount().user.email),
      verifier: verifiers.length > 0,
      beneficiary: listNotices().some((notice) => notice.message),
    };
    return Object.keys(isMet).filter((name) => !isMet[name]);
  }

  function getMonitor() {
    const monitor = readMonitor();
    const currentTime = getCurrentTime();
    const remindersStartAt = monitor.nextDue ?? addDays(currentTime, monitor.intervalDays);
    const timeline = {
      remindersStartAt,
      graceStartsAt: addDays(remindersStartAt, 1),
      verifiersAskedAt: addDays(remindersStartAt, 1 + monitor.graceDays),
    };
    return {
      ...monitor,
      userId: getAccount().user.id,
      enabled: monitor.state !== 'off',
      currentTime,
      timeline: monitor.state === 'triggered' ? null : timeline,
      missingPrerequisites: listMissingPrerequisites(monitor.verifiers),
    };
  }

  function updateMonitor(fields) {
    Object.assign(getAccount().monitor, fields);
    publishChange(getAccount(), 'account');
    return getMonitor();
  }

  function rejectState(state) {
    if (readMonitor().state === state)
      throw new ApiError({ status: 409, code: `monitor_${state}` });
  }

  function buildCheckIn({ intervalDays }) {
    const lastCheckIn = getCurrentTime();
    return { state: 'active', lastCheckIn, nextDue: addDays(lastCheckIn, intervalDays) };
  }

  return {
    getMonitor,
    getNotices: () => ({ notices: listNotices() }),

    putMonitor({ enabled, verifiers: contacts, ...schedule }) {
      rejectState('triggered');
      const verifiers = contacts.map((contact) => ({
        ...contact,
        id: contact.email ?? contact.phone,
        response: 'none',
        respondedAt: null,
        introductionStatus: enabled ? 'queued' : null,
      }));
      if (!enabled) return updateMonitor({ ...schedule, verifiers, state: 'off', nextDue: null });

      const isRequired = (name) => name !== 'beneficiary' || readMonitor().state === 'off';
      if (listMissingPrerequisites(verifiers).some(isRequired)) {
        throw new ApiError({ status: 422, code: 'monitor_not_ready' });
      }
      return updateMonitor({ ...schedule, verifiers, ...buildCheckIn(schedule) });
    },

    postCheckIn() {
      rejectState('off');
      rejectState('triggered');
      return updateMonitor(buildCheckIn(readMonitor()));
    },

    cancelUnsentNotices: () =>
      updateMonitor({
        notificationLog: readMonitor().notificationLog.map((entry) =>
          entry.status === 'sent' ? entry : { ...entry, status: 'cancelled' },
        ),
      }),

    putDevice(deviceId, device) {
      getAccount().devices.set(deviceId, device);
    },
  };
}
