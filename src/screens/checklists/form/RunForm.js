import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {getCheckSubject} from '@domain/checklists/run';
import {runFormSchema, toRunFormValues} from '@domain/checklists/runForm';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {getRunDraftKey} from '@redux/checklists/runDrafts';
import {useStarterText} from '../useStarterText';
import {AnswerCard} from './AnswerCard';
import {DiscardDraftButton} from './DiscardDraftButton';
import {RunFields} from './RunFields';
import {RunProgress} from './RunProgress';
import {useRunSigning} from './useRunSigning';

/** Its props are the result of `readRunForm`. */
export function RunForm({run, machine, lastHours, isResumed}) {
  const {t} = useTranslation();
  const {formatNumberInput} = useFormat();
  const translateText = useStarterText();
  const today = useToday();
  const {signAndSubmitRun, signatureSheet} = useRunSigning(lastHours);
  return (
    <>
      <FormScreen
        isSurface={false}
        title={translateText(run.templateName)}
        tabs={<RunProgress />}
        draftKey={getRunDraftKey(run.id)}
        initialValues={toRunFormValues(run, {
          hoursMeter: formatNumberInput(run.hoursMeter ?? (lastHours || null)),
          startedOn: today,
        })}
        schema={runFormSchema}
        onSubmit={signAndSubmitRun}
        footer={
          <SubmitButton icon="draw" label={t('checklists.signAndSubmit')} />
        }>
        {({values}) => (
          <>
            <RunFields machine={machine} startedOn={values.startedOn} />
            {values.answers.map((answer, index) => (
              <AnswerCard
                key={answer.itemId}
                index={index}
                subject={getCheckSubject(run)}
              />
            ))}
            {isResumed && <DiscardDraftButton runId={run.id} />}
          </>
        )}
      </FormScreen>
      {signatureSheet}
    </>
  );
}
