import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Banner} from '@components/feedback/Banner';
import {
  QueryBoundary,
  RecordBoundary,
} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {canEditForm} from '@domain/safetyForms/form';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {ROUTES} from '@navigation/routes';
import {useParticipantsQuery} from '@redux/safetyForms/queries';
import {SAFETY_FORM_ROUTES} from '../routes';
import {UnsavedWorkBanners} from '../UnsavedWorkBanners';
import {ContentView} from './ContentView';
import {DetailFooter} from './DetailFooter';
import {ParticipantSignatureSheet} from './ParticipantSignatureSheet';
import {SignaturesView} from './SignaturesView';

function FormDetail({form, section, navigation}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const refreshControl = usePullToRefresh();
  const participantsQuery = useParticipantsQuery(form.id);
  // It holds the form as it was read, so an edit that arrives during signing is not signed unseen.
  const [signing, setSigning] = useState(null);
  const startSigning = participant => setSigning({form, participant});
  return (
    <Screen
      title={t(`safetyForms.kinds.${form.kind}`)}
      actions={
        canEditForm(form, user) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate(SAFETY_FORM_ROUTES.editor, {formId: form.id})
            }
          />
        )
      }
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'content', label: t('safetyForms.content')},
            {value: 'signatures', label: t('safetyForms.signatures')},
          ]}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }
      footer={
        participantsQuery.data && (
          <DetailFooter
            form={form}
            participants={participantsQuery.data}
            onSign={startSigning}
          />
        )
      }>
      <QueryBoundary query={participantsQuery}>
        {participants => (
          <ScrollBody key={section} refreshControl={refreshControl}>
            {form.syncState === 'failed' && (
              <Banner
                tone="danger"
                icon="cloud-alert-outline"
                message={t('safetyForms.syncFailed')}
                actionLabel={t('safetyForms.seeWhy')}
                onPress={() => navigation.navigate(ROUTES.sync)}
              />
            )}
            <UnsavedWorkBanners isIncluded={({id}) => id === form.id} />
            {section === 'content' ? (
              <ContentView form={form} />
            ) : (
              <SignaturesView
                form={form}
                participants={participants}
                onSign={startSigning}
              />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
      {signing && (
        <ParticipantSignatureSheet
          {...signing}
          onClosed={() => setSigning(null)}
        />
      )}
    </Screen>
  );
}

export function SafetyFormScreen({navigation, route}) {
  const {formId, section = 'content'} = route.params;
  return (
    <RecordBoundary key={formId} entity="safetyForm" id={formId} title="">
      {form => (
        <FormDetail form={form} section={section} navigation={navigation} />
      )}
    </RecordBoundary>
  );
}
