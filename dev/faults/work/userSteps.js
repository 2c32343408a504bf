import {deleteNotice} from '@storage/notices';
import {WEIGHTED_ACTIONS} from './actions';
import {UnavailableActionError, WorkContext} from './WorkContext';

async function chooseIntents(context) {
  try {
    return await context.random.drawWeighted(WEIGHTED_ACTIONS)(context);
  } catch (error) {
    if (error instanceof UnavailableActionError) {
      return chooseIntents(context);
    }
    throw error;
  }
}

async function saveIntents({ledger}, phone, listIntents) {
  let writes = [];
  const outcome = await phone.runOperation(workspace =>
    workspace.writer.saveChanges(async () => {
      const intents = await listIntents(workspace);
      writes = intents.map(intent => ledger.addWrite(phone, intent));
      return writes.map(({entity, record, isDelete, isReview}) => ({
        entity,
        record,
        isDelete,
        isReview,
      }));
    }),
  );
  for (const write of writes) {
    write.outcome = outcome;
  }
}

export function saveWork(simulation, phone) {
  return saveIntents(simulation, phone, async workspace => {
    const user = await workspace.reader.getRecord('user', phone.userId);
    return chooseIntents(new WorkContext(simulation, workspace, user));
  });
}

/** Taps Retry or Discard on a failed item. */
export async function handleFailedItem({ledger, random}, phone) {
  const item = random.drawElement(
    phone.listLatestItems().filter(({lastError}) => lastError),
  );
  if (item && random.drawBoolean(0.7)) {
    await phone.runOperation(({writer}) => writer.retryItem(item.id));
  } else if (item) {
    ledger.markShown(phone, item.payload, 'failed');
    await phone.runOperation(({writer}) => writer.discardItem(item));
  }
}

export async function dismissNotice({ledger, random}, phone) {
  const notice = random.drawElement(await phone.listNotices());
  if (notice) {
    ledger.markShown(phone, notice.ownRecord, notice.kind);
    await phone.runOperation(({database}) => deleteNotice(database, notice.id));
  }
}
