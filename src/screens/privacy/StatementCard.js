import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';

export function StatementCard({icon, accent, title, text}) {
  return (
    <Card>
      <Row gap="md">
        <AccentIcon icon={icon} accent={accent} />
        <AppText role="heading" variant="heading" isFlexible>
          {title}
        </AppText>
      </Row>
      <AppText>{text}</AppText>
    </Card>
  );
}
