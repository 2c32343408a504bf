import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {StatementRow} from './StatementRow';

/** Shows the first `collapsedCount` statements until the user asks for all. */
export function StatementSection({
  title,
  statements,
  collapsedCount = Infinity,
}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (statements.length === 0) {
    return null;
  }
  const toggleLabel = isExpanded
    ? t('chemicals.showFewer')
    : t('chemicals.showAll', {total: statements.length});
  const visibleStatements = isExpanded
    ? statements
    : statements.slice(0, collapsedCount);
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={statements.length > collapsedCount && toggleLabel}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      <RowGroup>
        {visibleStatements.map(statement => (
          <StatementRow key={statement} statement={statement} />
        ))}
      </RowGroup>
    </>
  );
}
