import {useTranslation} from 'react-i18next';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Columns} from '@components/layout/Stack';
import {getOsloTime, HOUR_MS} from '@domain/calendar';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useNow, useToday} from '@hooks/useNow';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {listFromFeatures} from '@navigation/features';
import {NotificationBell} from '@screens/notifications/NotificationBell';
import {AccessBanner} from '@screens/sync/AccessBanner';
import {SyncBadge} from '@screens/sync/SyncBadge';
import {SyncProblemBanner} from '@screens/sync/SyncProblemBanner';
import {ClockCard} from '@screens/time/ClockCard';
import {capitalizeText} from '@translations/formatters';
import {AttentionSection} from './AttentionSection';
import {ShortcutGrid} from './ShortcutGrid';

const ACTIONS = listFromFeatures('homeActions');
const SECTIONS = listFromFeatures('homeSections');

function getGreetingKey(time) {
  if (time >= '04:00' && time < '10:00') {
    return 'home.goodMorning';
  }
  return time >= '10:00' && time < '18:00'
    ? 'home.goodDay'
    : 'home.goodEvening';
}

export function HomeScreen() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [firstName] = useCurrentUser().name.split(' ');
  const today = useToday();
  const time = getOsloTime(useNow(HOUR_MS));
  const refreshControl = usePullToRefresh();
  return (
    <Screen
      overline={capitalizeText(formatDate(today, 'weekdayDayMonth'))}
      title={t(getGreetingKey(time), {name: firstName})}
      actions={
        <>
          <SyncBadge />
          <NotificationBell />
        </>
      }>
      <ScrollBody refreshControl={refreshControl}>
        <AccessBanner />
        <SyncProblemBanner />
        <ClockCard />
        <Columns gap="sm">
          {ACTIONS.map((Action, index) => (
            <Action key={index} />
          ))}
        </Columns>
        {SECTIONS.map((Section, index) => (
          <Section key={index} />
        ))}
        <AttentionSection />
        <ShortcutGrid />
      </ScrollBody>
    </Screen>
  );
}
