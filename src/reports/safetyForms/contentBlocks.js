import {
  getRiskLevel,
  getRiskScore,
  isMeasureMissing,
  listMeasures,
  RATINGS,
  RISK_TONES,
} from '@domain/safetyForms/risk';
import {joinTexts} from '@domain/text';
import {
  createFieldList,
  createHeading,
  createParagraph,
  createPhotoList,
  createTable,
} from '../blocks';

/** Returns null for a `score` of 0. */
export function createRiskCell(t, score) {
  const level = getRiskLevel(score);
  return score > 0
    ? {
        text: t(`safetyForms.riskScores.${level}`, {score}),
        tone: RISK_TONES[level],
      }
    : null;
}

function describeScale(t, scaleName) {
  return RATINGS.map(
    rating => `${rating}\u00a0${t(`safetyForms.${scaleName}.${rating}`)}`,
  ).join(', ');
}

export function listStepBlocks({t}, form) {
  const rows = form.steps.map((step, index) => {
    const riskCell = createRiskCell(t, getRiskScore(step));
    return [
      index + 1,
      step.task,
      step.hazard,
      riskCell && {
        ...riskCell,
        note: `${step.probability} × ${step.consequence}`,
      },
      isMeasureMissing(step)
        ? {text: t('errors.measure_required'), tone: 'danger'}
        : listMeasures(step)
            .map(measure => `• ${measure}`)
            .join('\n'),
    ];
  });
  return [
    createHeading(t('safetyForms.steps')),
    createTable({
      columns: [
        {label: '#', isNumeric: true},
        t('safetyForms.task'),
        t('safetyForms.hazard'),
        {label: t('safetyForms.risk'), isNumeric: true},
        t('safetyForms.measures'),
      ],
      rows,
    }),
    createFieldList([
      [t('safetyForms.probability'), describeScale(t, 'probabilities')],
      [t('safetyForms.consequence'), describeScale(t, 'consequences')],
      [t('safetyForms.riskMatrix'), t('safetyForms.report.riskLevels')],
    ]),
  ];
}

async function describeDeviation({reader, t}, deviation) {
  const assignee = await reader.getRecord('user', deviation.assigneeId);
  return joinTexts([
    deviation.number && `#${deviation.number}`,
    t(`deviations.statuses.${deviation.status}`),
    assignee?.name,
  ]);
}

export async function listFindingBlocks(context, form) {
  const {reader, t} = context;
  if (form.findings.length === 0) {
    return [
      createHeading(t('safetyForms.findings')),
      createParagraph(t('safetyForms.noFindings')),
    ];
  }
  const deviations = await reader.listRecords({
    entity: 'deviation',
    sourceId: form.id,
  });
  const blocks = [];
  for (const [index, finding] of form.findings.entries()) {
    const deviationLines = await Promise.all(
      deviations
        .filter(deviation => deviation.sourceItemId === finding.id)
        .map(deviation => describeDeviation(context, deviation)),
    );
    blocks.push(
      createHeading(t('safetyForms.findingNumber', {number: index + 1})),
      createParagraph(finding.description),
      createParagraph(finding.measures, t('safetyForms.measures')),
      createParagraph(
        deviationLines.join('\n'),
        t('safetyForms.report.deviation'),
      ),
      createPhotoList(finding.photoKeys),
    );
  }
  return blocks;
}

export function listAgendaBlocks({t}, form) {
  return [
    createHeading(t('safetyForms.agenda')),
    createTable({
      columns: [
        {label: '#', isNumeric: true},
        t('safetyForms.topic'),
        t('safetyForms.minutes'),
      ],
      rows: form.agenda.map((item, index) => [
        index + 1,
        item.topic,
        item.minutes || '–',
      ]),
    }),
  ];
}
