// The answers here have their item's `number`, and `text` in the language of the report.
import {ANSWER_TONES} from '@domain/checklists/answers';
import {createHeading, createPhotoList, createTable} from '../blocks';

const NO_BREAK_SPACE = '\u00a0';

function createResultCell(t, {value}) {
  return {
    text: t(`checklists.values.${value}`).replaceAll(' ', NO_BREAK_SPACE),
    tone: ANSWER_TONES[value],
  };
}

function createAnswerTable(t, answers, {label, getCell}) {
  return createTable({
    columns: [
      {label: t('checklists.report.number'), isNumeric: true},
      t('checklists.report.item'),
      label,
      t('checklists.report.result'),
    ],
    rows: answers.map(answer => [
      answer.number,
      answer.text,
      getCell(answer),
      createResultCell(t, answer),
    ]),
  });
}

/** The commented answers, which include every failed one. */
export function listCommentBlocks({t}, answers) {
  const commentedAnswers = answers.filter(answer => answer.comment);
  if (commentedAnswers.length === 0) {
    return [];
  }
  return [
    createHeading(t('checklists.report.findings')),
    createAnswerTable(t, commentedAnswers, {
      label: t('checklists.comment'),
      getCell: answer => answer.comment,
    }),
  ];
}

export function listItemBlocks({t}, answers) {
  return [
    createHeading(t('checklists.report.allItems')),
    createAnswerTable(t, answers, {
      label: t('checklists.critical'),
      getCell: answer => (answer.isCritical ? t('common.yes') : ''),
    }),
  ];
}

export function listPhotoBlocks({t}, answers) {
  const photoLists = answers
    .map(({number, text, photoKeys}) =>
      createPhotoList(photoKeys, `${number}. ${text}`),
    )
    .filter(Boolean);
  return photoLists.length > 0
    ? [createHeading(t('checklists.report.photos')), ...photoLists]
    : [];
}
