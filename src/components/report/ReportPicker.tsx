import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { summarizeState } from '../../lib/i18n/airText';
import type { SolvedState } from '../../lib/records/solvedStates';
import { summarizeResult } from '../../lib/results/describeResult';
import type { SavedResult } from '../../lib/storage/recordSchemas';
import { selectEnvironment, selectReportHeading } from '../../store/selectors';
import { FormHeader } from '../controls/Card';
import { CardList } from '../controls/CardList';
import { IconTile } from '../controls/IconTile';
import { LinkButton } from '../controls/LinkButton';
import { ListRow } from '../controls/ListRow';
import { NumberBadge } from '../controls/NumberBadge';
import { TextField } from '../fields/TextField';
import { TOOLS } from '../tools/toolCatalog';

type Item = SolvedState | SavedResult;
type Props = {
  items: Item[];
  excludedIds: Set<string>;
  onChange: (excludedIds: Set<string>) => void;
};

function HeadingFields(): ReactElement {
  const { translate } = useAppState(selectEnvironment).formatter;
  const heading = useAppState(selectReportHeading);
  const { setReportHeading } = useActions();
  return (
    <>
      <TextField
        label={translate('report.title')}
        placeholder={translate('report.defaultTitle')}
        value={heading.title}
        onChangeText={(title) => setReportHeading({ ...heading, title })}
        maxLength={MAX_TITLE_LENGTH}
      />
      <TextField
        label={translate('report.author')}
        placeholder={translate('field.optional')}
        value={heading.author}
        onChangeText={(author) => setReportHeading({ ...heading, author })}
        maxLength={MAX_TITLE_LENGTH}
      />
    </>
  );
}

/** The report's title and author, and which states and results it includes. */
export function ReportPicker({ items, excludedIds, onChange }: Props): ReactElement {
  const environment = useAppState(selectEnvironment);
  const { formatter, context } = environment;
  const { translate } = formatter;
  const selectedCount = items.filter(({ id }) => !excludedIds.has(id)).length;
  const isAllSelected = selectedCount === items.length;

  function toggleItem(id: string): void {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    onChange(nextIds);
  }

  const renderRow = (item: Item): ReactElement => (
    <ListRow
      title={item.label}
      description={
        'inputs' in item
          ? summarizeResult(item.inputs, environment).text
          : summarizeState(item, context.method, formatter)
      }
      leading={
        'inputs' in item ? (
          <IconTile name={TOOLS[item.inputs.kind].icon} size={28} />
        ) : (
          <NumberBadge number={item.number} />
        )
      }
      selection={{ role: 'checkbox', isChecked: !excludedIds.has(item.id) }}
      onPress={() => toggleItem(item.id)}
    />
  );

  const header = (
    <View style={styles.header}>
      <HeadingFields />
      <FormHeader
        title={translate('report.itemCount', { count: selectedCount })}
        action={
          <LinkButton
            label={translate(isAllSelected ? 'report.selectNone' : 'report.selectAll')}
            onPress={() => onChange(new Set(isAllSelected ? items.map(({ id }) => id) : []))}
          />
        }
      />
    </View>
  );
  return <CardList items={items} renderRow={renderRow} header={header} />;
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
