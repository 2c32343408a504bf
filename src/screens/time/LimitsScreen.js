import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {OptionRow} from '@components/inputs/OptionRow';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {AppText} from '@components/text/AppText';
import {LIMITS} from '@domain/time/limits';
import {useCurrentUser, useHasRole} from '@hooks/useCurrentUser';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';

function LimitChoice({company}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const saveChoice = async workingTimeLimits => {
    await dispatch(saveRecord('company', {...company, workingTimeLimits}));
    showToast(t('common.saved'));
  };
  return (
    <RowGroup>
      {Object.keys(LIMITS).map(name => (
        <OptionRow
          key={name}
          title={t(`limits.sets.${name}`)}
          subtitle={t(`limits.setHints.${name}`)}
          isSelected={name === company.workingTimeLimits}
          onPress={() => saveChoice(name)}
        />
      ))}
    </RowGroup>
  );
}

function LimitRow({title, limitMin}) {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      title={title}
      value={
        <AppText variant="heading">
          {t('limits.hours', {hours: limitMin / 60})}
        </AppText>
      }
    />
  );
}

function LimitTable({limits}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('limits.atMost')} />
      <RowGroup>
        <LimitRow
          title={t('limits.dailyWork')}
          limitMin={limits.dailyWorkMin}
        />
        {limits.overtime.map(({dayCount, limitMin}) => (
          <LimitRow
            key={dayCount}
            title={t('limits.overtime', {
              window: t(`limits.windows.${dayCount}`),
            })}
            limitMin={limitMin}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('limits.atLeast')} />
      <RowGroup>
        <LimitRow
          title={t('limits.dailyRest')}
          limitMin={limits.dailyRestMin}
        />
        <LimitRow
          title={t('limits.weeklyRest')}
          limitMin={limits.weeklyRestMin}
        />
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('limits.footnote')}
      </AppText>
    </>
  );
}

/** The limits that the company follows. An administrator chooses them here. */
export function LimitsScreen() {
  const {t} = useTranslation();
  const {companyId} = useCurrentUser();
  const isAdmin = useHasRole('admin');
  return (
    <RecordBoundary entity="company" id={companyId} title={t('limits.title')}>
      {company => (
        <Screen title={t('limits.title')}>
          <ScrollBody>
            {isAdmin ? (
              <LimitChoice company={company} />
            ) : (
              <Banner
                tone="info"
                icon="scale-balance"
                message={t(`limits.inForce.${company.workingTimeLimits}`)}
              />
            )}
            <LimitTable limits={LIMITS[company.workingTimeLimits]} />
          </ScrollBody>
        </Screen>
      )}
    </RecordBoundary>
  );
}
