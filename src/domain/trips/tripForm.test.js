import {
  applyTripFormValues,
  createEmptyTrip,
  previewTripFormValues,
  repeatTrip,
  setMealProvided,
  toTripFormValues,
  tripFormSchema,
} from './tripForm';

const EMPTY_TRIP = createEmptyTrip({
  id: 'trip-1',
  userId: 'user-1',
  date: '2026-05-04',
  projectId: 'project-1',
});

const TYPED_VALUES = {
  ...toTripFormValues(EMPTY_TRIP, () => ''),
  from: ' Orkanger ',
  to: 'Hitra',
  startTime: '630',
  endTime: '15',
  km: '1 250,46',
};

function applyTypedValues(changes) {
  const values = tripFormSchema.validateSync({...TYPED_VALUES, ...changes});
  return applyTripFormValues(EMPTY_TRIP, values);
}

test('typed values are cast to a trip', () => {
  expect(applyTypedValues()).toMatchObject({
    from: 'Orkanger',
    startTime: '06:30',
    endTime: '15:00',
    km: 1250.5,
    trailerKm: 0,
  });
});

test.each([
  [{km: ''}, 'errors.distance_required'],
  [{km: '1.250'}, 'errors.thousands_separator'],
  [{km: '12 mil'}, 'errors.not_number'],
  [{km: '10', forestRoadKm: '10,1'}, 'errors.exceeds_distance'],
  [{overnight: true}, 'errors.lodging_required'],
  [
    {overnight: true, lodging: 'hotel', endDate: '2026-05-04'},
    'errors.invalid_return_date',
  ],
])('%j is refused with %s', (changes, expectedMessage) => {
  expect(() => applyTypedValues(changes)).toThrow(expectedMessage);
});

test('the values of hidden fields are not saved', () => {
  const trip = applyTypedValues({
    endTime: '8',
    lodging: 'hotel',
    passengerNames: 'Per Holm',
    providedMeals: [['lunch']],
  });

  expect(trip).toMatchObject({
    endDate: undefined,
    lodging: undefined,
    passengerNames: '',
    providedMeals: [],
  });
});

test('choosing no project removes the stored one', () => {
  expect(applyTypedValues({projectId: ''}).projectId).toBeUndefined();
});

test('a preview needs only the times', () => {
  const values = {...TYPED_VALUES, from: '', to: '', km: ''};

  expect(previewTripFormValues(EMPTY_TRIP, values)).toMatchObject({km: 0});
});

test('values without an end time have no preview', () => {
  const values = {...TYPED_VALUES, endTime: ''};

  expect(previewTripFormValues(EMPTY_TRIP, values)).toBeNull();
});

test.each([
  ['active', 'active'],
  ['completed', undefined],
])(
  'a repeated trip on the %s project has the projectId %s',
  (projectId, expected) => {
    const repeated = repeatTrip({projectId}, {date: '2026-06-01'}, [
      {id: 'active'},
    ]);

    expect(repeated.projectId).toBe(expected);
  },
);

test('a repeated trip is a new draft with the same number of nights', () => {
  const earlierTrip = {
    ...EMPTY_TRIP,
    version: 7,
    status: 'approved',
    endDate: '2026-05-07',
    providedMeals: [['dinner']],
  };
  const fields = {id: 'trip-2', userId: 'user-1', date: '2026-05-30'};

  expect(repeatTrip(earlierTrip, fields, [{id: 'project-1'}])).toEqual({
    ...EMPTY_TRIP,
    ...fields,
    endDate: '2026-06-02',
  });
});

test('marking a meal on one day leaves the other days unchanged', () => {
  const change = {
    dayCount: 3,
    dayIndexes: [2],
    meal: 'lunch',
    isProvided: true,
  };

  expect(setMealProvided([['dinner']], change)).toEqual([
    ['dinner'],
    [],
    ['lunch'],
  ]);
});
