import familyPlan from '../../dev/plans/family-colorado.json';
import { parseExportFile } from '../../dev/render/exportFile';
import { buildPlan } from '../../test/builders';
import { buildExportFile } from './exportFile';

const { profile, beneficiaries, assets, documents } = familyPlan;

const file = buildExportFile({
  plan: buildPlan({ profile, beneficiaries, assets, documents }),
  monitor: null,
  entitlements: [],
  time: new Date(2027, 0, 9, 21).getTime(),
});
const text = new TextDecoder().decode(file.bytes);

it('writes the format of the sample plans', () => {
  expect(JSON.parse(text)).toEqual({ ...familyPlan, exportedAt: expect.any(String) });
});

it("gives the render command the planner's local date", () => {
  expect(parseExportFile(text).currentDate).toBe('2027-01-09');
});

it('names the file by its date', () => {
  expect(file.fileName).toBe('Heirwell export 2027-01-09.json');
});
