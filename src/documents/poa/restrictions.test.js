import { i18n } from '../../locales/i18n';
import { getAllowedChoices } from './restrictions';

it('gives no reason when the state allows every choice', () => {
  expect(getAllowedChoices('poa_financial', 'effectiveCondition', 'CO')).toEqual({
    values: ['immediately', 'on_date', 'on_incapacity'],
    reason: null,
  });
});

it('offers only an immediate financial power in Florida', () => {
  expect(getAllowedChoices('poa_financial', 'effectiveCondition', 'FL').values).toEqual([
    'immediately',
  ]);
});

it('says why a choice is missing', () => {
  const { reason } = getAllowedChoices('poa_financial', 'specialPowers', 'FL');

  expect(i18n.t(reason.textKey, reason.params)).toBe(
    'Florida law doesn’t let an agent pass their general authority to someone else.',
  );
});

it('offers only a durable power when it starts on incapacity', () => {
  const answers = { effectiveCondition: 'on_incapacity' };

  expect(getAllowedChoices('poa_financial', 'durable', 'CO', answers).values).toEqual([true]);
});

it.each(['MA', 'MI', 'MO', 'NE', 'NY', 'OH', 'TX', 'WV'])(
  'starts a health care power only on incapacity in %s',
  (region) => {
    expect(getAllowedChoices('poa_healthcare', 'effectiveCondition', region).values).toEqual([
      'on_incapacity',
    ]);
  },
);
