import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  applySiteFormValues,
  siteFormSchema,
  toSiteFormValues,
} from '@domain/sites/siteForm';
import {useToast} from '@providers/ToastProvider';
import {saveRecord, useRecord, useRecordsQuery} from '@redux/records';
import {createId} from '@utils/ids';
import {SITE_ROUTES} from '../routes';
import {SiteBoundary} from '../SiteBoundary';
import {SiteFields} from './SiteFields';

/** It is hidden once the site has a check-in, since crew lists must be kept. */
function DeleteSiteButton({site}) {
  const {t} = useTranslation();
  const {data: checkIns} = useRecordsQuery({
    entity: 'checkIn',
    parentId: site.id,
    limit: 1,
  });
  // The site's own screen, under the form, closes with it.
  return checkIns?.length === 0 ? (
    <DeleteButton
      entity="site"
      record={site}
      title={t('sites.form.deleteTitle')}
      screenCount={2}
    />
  ) : null;
}

function SiteForm({site, isNew}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  const saveSite = async values => {
    await dispatch(saveRecord('site', applySiteFormValues(site, values)));
    showToast(t('common.saved'));
    if (isNew) {
      navigation.replace(SITE_ROUTES.code, {siteId: values.id});
    } else {
      navigation.goBack();
    }
  };
  return (
    <FormScreen
      title={t(isNew ? 'sites.add' : 'sites.edit')}
      draftKey={`site/${isNew ? `new-${site.projectId ?? ''}` : site.id}`}
      initialValues={toSiteFormValues(site)}
      schema={siteFormSchema}
      onSubmit={saveSite}
      actions={!isNew && <DeleteSiteButton site={site} />}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <SiteFields />
    </FormScreen>
  );
}

function NewSiteForm({projectId}) {
  const [id] = useState(createId);
  const project = useRecord('project', projectId);
  if (project === undefined) {
    return null;
  }
  const site = {id, projectId, name: project?.name, address: project?.address};
  return <SiteForm isNew site={site} />;
}

export function SiteFormScreen({route}) {
  const {siteId, projectId} = route.params ?? {};
  return siteId ? (
    <SiteBoundary>{site => <SiteForm site={site} />}</SiteBoundary>
  ) : (
    <NewSiteForm projectId={projectId} />
  );
}
