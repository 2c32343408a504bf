import {lightTheme} from '@constants/theme';
import {
  answerItems,
  getItemCard,
  saveTemplate,
  startChecklist,
} from '../support/checklists';
import {expect, test} from '../support/fixtures';

function toRgb(hexColor) {
  const channels = hexColor.match(/\w\w/g).map(pair => parseInt(pair, 16));
  return `rgb(${channels.join(', ')})`;
}

test('acceptance 4: Not OK without a comment blocks submission and highlights the item', async ({
  company,
  openPhone,
}) => {
  const items = Array.from({length: 8}, (_, index) => ({
    id: String(index),
    text: `Anchor ${index + 1}`,
  }));
  await saveTemplate(company, {items});
  const phone = await openPhone(company.worker);
  await startChecklist(phone, 'Roofing');
  await answerItems(phone, ['notOk', ...Array(7).fill('ok')]);

  await phone.tapButton('Sign and submit');

  const card = getItemCard(phone, 1);
  await expect(card.getByRole('alert')).toContainText('Not OK needs a comment');
  await expect(card).toHaveCSS('border-color', toRgb(lightTheme.colors.danger));
  await expect(card).toBeInViewport({ratio: 1});
  await expect(phone.page.getByTestId('signature-pad')).toBeHidden();
  expect(await company.worker.pullRecords('checklistRun')).toEqual([]);
});
