import { listRoles, listWillGifts, removeWillGifts } from './personReferences';

const WILL_ANSWERS = {
  executorId: 'ana',
  cashGifts: [{ beneficiaryId: 'ben', amount: '100.00' }],
  residuaryShares: [
    { beneficiaryId: 'ana', percent: '60.00' },
    { beneficiaryId: 'ben', percent: '40.00' },
  ],
  contingentShares: null,
  petCare: { caretakerId: 'ana', amount: '500.00' },
};

it("lists one person's gifts", () => {
  expect(listWillGifts(WILL_ANSWERS, 'ana')).toEqual([
    { field: 'residuaryShares', percent: '60.00' },
    { field: 'petCare', amount: '500.00' },
  ]);
});

it("changes only the answers that hold the person's gifts", () => {
  expect(removeWillGifts(WILL_ANSWERS, 'ana')).toEqual({
    residuaryShares: [{ beneficiaryId: 'ben', percent: '40.00' }],
    petCare: null,
  });
});

it("lists the will's roles before those of a power of attorney", () => {
  const documents = [
    { type: 'poa_healthcare', answers: { agentId: 'ben', alternateAgentId: 'ana' } },
    { type: 'will', answers: WILL_ANSWERS },
  ];

  expect(listRoles(documents, 'ana')).toEqual([
    { documentType: 'will', role: 'executor' },
    { documentType: 'poa_healthcare', role: 'alternateAgent' },
  ]);
});

it.each([
  [true, [{ documentType: 'will', role: 'guardian' }]],
  [false, []],
])(
  'lists a guardian only for minor children (hasMinorChildren=%s)',
  (hasMinorChildren, expected) => {
    const documents = [{ type: 'will', answers: { guardianId: 'ana' } }];

    expect(listRoles(documents, 'ana', hasMinorChildren)).toEqual(expected);
  },
);
