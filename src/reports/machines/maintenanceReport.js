import {translateMachineType} from '@domain/machines/machineTypes';
import {joinTexts} from '@domain/text';
import {readHoursMeter} from '@redux/machines/machineReads';
import {sumBy} from '@utils/collections';
import {createFieldList, createTable} from '../blocks';

/** @param {import('../blocks').ReportContext} context */
export async function buildMaintenanceReport({reader, t, format}, machine) {
  const records = await reader.listRecords({
    entity: 'maintenance',
    parentId: machine.id,
    isDescending: true,
  });
  const users = await reader.listRecords({
    entity: 'user',
    id: records.map(record => record.userId),
  });
  const userNames = new Map(users.map(({id, name}) => [id, name]));
  const formatHours = hours => (hours ? t('machines.hours', {hours}) : '');
  const totalCost = sumBy(records, record => record.cost ?? 0);
  return {
    title: t('machines.maintenance.report'),
    subtitle: machine.name,
    blocks: [
      createFieldList([
        [t('machines.type'), translateMachineType(t, machine.type)],
        [t('machines.serial'), machine.serial],
        [
          t('machines.hoursMeter'),
          formatHours(await readHoursMeter(reader, machine)),
        ],
      ]),
      createTable({
        columns: [
          t('common.date'),
          t('machines.maintenance.description'),
          {label: t('machines.hoursMeter'), isNumeric: true},
          {label: `${t('machines.maintenance.cost')}, kr`, isNumeric: true},
        ],
        rows: records.map(
          ({date, description, kind, userId, hoursAt, cost}) => [
            format.formatDate(date, 'numeric'),
            {
              text: description,
              note: joinTexts([
                t(`machines.maintenance.kinds.${kind}`),
                userNames.get(userId),
              ]),
            },
            formatHours(hoursAt),
            cost === undefined ? '' : format.formatAmount(cost),
          ],
        ),
        totals: [t('common.total'), '', '', format.formatAmount(totalCost)],
      }),
    ],
  };
}
