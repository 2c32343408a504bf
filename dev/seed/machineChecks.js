import {
  addDays,
  addMonths,
  getIsoWeek,
  getMonth,
  listDates,
  toInstant,
} from '@domain/calendar';
import {isWorkingDay} from '@domain/workingDays';
import {buildSignedRun} from '../support/checklists';

const HISTORY_DAY_COUNT = 9;
const HOURS_PER_DAY = 7;
const HYDRAULICS_ITEM_INDEX = 1;

/** Between them, the machines show every status. */
const SCHEDULES = {
  volvo: {operator: 'kari', projectNumber: 'P-102', missedMonthCount: 2},
  cat: {operator: 'jan', projectNumber: '100', isCheckedToday: true},
  hydrema: {
    operator: 'per',
    projectNumber: '100',
    isCheckedToday: true,
    fault: 'Slangen til tippsylinderen lekker ved koblingen',
  },
  kubota: {operator: 'lukasz', projectNumber: 'P-208'},
  valtra: {operator: 'oystein', projectNumber: 'P-208', isCheckedToday: true},
};

function listCheckDates(today, {isCheckedToday, missedMonthCount = 0}) {
  const dailyDates = listDates(
    addDays(today, -HISTORY_DAY_COUNT),
    today,
  ).filter(date => (date === today ? isCheckedToday : isWorkingDay(date)));
  const monthlyDate = getMonth(addMonths(today, -missedMonthCount)).firstDate;
  return [
    {kind: 'machineMonthly', date: monthlyDate, time: '07:25'},
    {kind: 'machineWeekly', date: getIsoWeek(today).firstDate, time: '07:15'},
    ...dailyDates.map(date => ({kind: 'machineDaily', date, time: '07:05'})),
  ];
}

/** @param {import('./index').Seed} seed */
export async function seedMachineChecks({
  people,
  projects,
  templates,
  machines,
  today,
}) {
  for (const [key, schedule] of Object.entries(SCHEDULES)) {
    const operator = people[schedule.operator];
    const signatureKey = await operator.uploadSampleMedia('signature.png');
    const failedAnswers = schedule.fault && {
      [HYDRAULICS_ITEM_INDEX]: {value: 'notOk', comment: schedule.fault},
    };
    const runs = listCheckDates(today, schedule).map(({kind, date, time}) => {
      const laterDayCount = listDates(addDays(date, 1), today).filter(
        isWorkingDay,
      ).length;
      return buildSignedRun(
        templates.find(template => template.kind === kind),
        {
          machineId: machines[key].id,
          projectId: projects[schedule.projectNumber].id,
          hoursMeter: machines[key].hoursMeter - laterDayCount * HOURS_PER_DAY,
          submittedAt: toInstant(date, time),
          signatureKey,
          answersByIndex:
            kind === 'machineDaily' && date === today ? failedAnswers : {},
        },
      );
    });
    await operator.saveRecords('checklistRun', runs);
  }
}
