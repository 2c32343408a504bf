/**
 * Returns a submitted run of `template` in which every item is OK, unless `answersByIndex` changes it.
 *
 * @param {object} template
 * @param {{signatureKey: string, answersByIndex?: Record<number, object>}} fields Other fields go to the run.
 */
export function buildSignedRun(template, {answersByIndex = {}, ...fields}) {
  return {
    templateId: template.id,
    templateName: template.name,
    kind: template.kind,
    status: 'submitted',
    answers: template.items.map(({id, text, isCritical}, index) => ({
      itemId: id,
      text,
      isCritical,
      value: 'ok',
      comment: '',
      photoKeys: [],
      ...answersByIndex[index],
    })),
    ...fields,
  };
}
