import { chooseOutcome } from './chooseOutcome';

const CHOICES = [
  { outcome: 'authenticated', label: 'Recognize me' },
  { outcome: 'failed', label: 'Fail' },
  { outcome: 'noPasscode', label: 'No passcode is set' },
  { outcome: 'cancel', label: 'Cancel' },
];

/** Stands in for the phone's face, fingerprint and passcode prompt. */
export const biometrics = {
  async authenticateUser(title) {
    const message = 'Choose what the phone answers.';
    const outcome = await chooseOutcome({ title, message, choices: CHOICES });
    return outcome === 'cancel' ? 'cancelled' : outcome;
  },
};
