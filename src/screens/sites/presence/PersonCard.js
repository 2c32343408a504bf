import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {Columns} from '@components/layout/Stack';
import {LabelledText} from '@components/text/LabelledText';
import {
  formatPersonField,
  listMissingPersonFields,
  PERSON_FIELDS,
} from '@domain/sites/crew';
import {joinTexts} from '@domain/text';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {ADMINISTRATION_ROUTES} from '@screens/administration/routes';
import {SITE_ROUTES} from '../routes';
import {CallableRow} from './CallableRow';
import {describeMissingFields} from './stayTexts';

/** @param {{person: import('@domain/sites/crew').Person}} props */
export function PersonCard({person}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isEmployee = person.kind === 'employee';
  const canEdit = useHasRole(isEmployee ? 'admin' : 'supervisor');
  const missingFields = listMissingPersonFields(person);
  const missingText = describeMissingFields(t, missingFields);
  const editDestination = isEmployee
    ? [ADMINISTRATION_ROUTES.userForm, {userId: person.id}]
    : [SITE_ROUTES.guestForm, {guestId: person.id}];
  return (
    <Card>
      <CallableRow person={person}>
        <ListRow
          isFlush
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={joinTexts([t(`sites.kinds.${person.kind}`), person.phone])}
        />
      </CallableRow>
      <Columns>
        {PERSON_FIELDS.filter(field => person[field]).map(field => (
          <LabelledText
            key={field}
            label={t(`sites.fields.${field}`)}
            value={formatPersonField(person, field, format)}
          />
        ))}
      </Columns>
      {missingFields.length > 0 && (
        <Banner
          tone="warning"
          message={
            canEdit
              ? missingText
              : `${missingText}\n${t('sites.people.askAdministrator')}`
          }
        />
      )}
      {canEdit && (
        <Button
          isCompact
          variant="secondary"
          icon="pencil-outline"
          label={t('sites.people.editDetails')}
          onPress={() => navigation.navigate(...editDestination)}
        />
      )}
    </Card>
  );
}
