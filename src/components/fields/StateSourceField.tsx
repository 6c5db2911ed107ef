import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { listProperties, summarizeAir } from '../../lib/i18n/airText';
import { describeSolveError } from '../../lib/i18n/errorMessages';
import type { ParamKey } from '../../lib/psychrometrics/types';
import type { Environment } from '../../lib/results/summary';
import type { StateSource } from '../../lib/storage/fieldSchemas';
import type { Draft } from '../../lib/units/draft';
import { evaluateStateDraft, type StateDraft } from '../../lib/units/stateDraft';
import { selectEnvironment } from '../../store/selectors';
import { Card, FormHeader } from '../controls/Card';
import { LinkButton } from '../controls/LinkButton';
import { ListRow } from '../controls/ListRow';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { Text } from '../controls/Text';
import { StatePickerSheet } from '../saved/StatePickerSheet';
import { StateFields } from './StateFields';

type Props = {
  label: string;
  source: Draft<StateSource>;
  onChange: (source: Draft<StateSource>) => void;
};

const BLANK_DRAFT: StateDraft = { inputPair: ['tdb', 'rh'], inputValues: ['', ''] };
const SUMMARY_KEYS: ParamKey[] = ['tdb', 'rh', 'tdp', 'w'];

function EnteredState({
  label,
  draft,
  onChange,
  environment: { context, formatter },
}: Omit<Props, 'source'> & { draft: StateDraft; environment: Environment }): ReactElement {
  const feedback = evaluateStateDraft(draft, context, formatter);
  const keys = SUMMARY_KEYS.filter((key) => !draft.inputPair.includes(key)).slice(0, 2);
  return (
    <View style={styles.body}>
      <StateFields draft={draft} feedback={feedback} onChange={onChange} groupLabel={label} />
      {!feedback.error && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.summary}>
          {feedback.air
            ? listProperties(feedback.air, context.method, formatter, keys).join(' · ')
            : formatter.translate('field.enterBoth')}
        </Text>
      )}
    </View>
  );
}

function PickedState({
  stateId,
  onPress,
  environment: { context, formatter, statesById },
}: {
  stateId: string;
  onPress: () => void;
  environment: Environment;
}): ReactElement {
  const colors = useColors();
  const state = statesById.get(stateId);
  if (!state) return <Message text={formatter.translate('field.stateMissing')} isError />;
  return (
    <View style={styles.body}>
      <View style={[styles.picked, { backgroundColor: colors.background }]}>
        <ListRow
          title={state.label}
          description={
            state.air
              ? summarizeAir(state.air, context.method, formatter)
              : formatter.translate('saved.noSolution')
          }
          leading={<NumberBadge number={state.number} />}
          onPress={onPress}
          hasChevron
        />
      </View>
      {state.error && <Message text={describeSolveError(state.error, formatter)} isError />}
    </View>
  );
}

/** The state input of every tool: any valid pair, or a saved state. */
export function StateSourceField({ label, source, onChange }: Props): ReactElement {
  const environment = useAppState(selectEnvironment);
  const overlay = useOverlay();
  const { translate } = environment.formatter;
  const openPicker = (): void =>
    overlay.open(<StatePickerSheet title={label} onPick={({ id }) => onChange({ stateId: id })} />);

  const isSaved = 'stateId' in source;
  const actionLabel = translate(isSaved ? 'field.enterValues' : 'field.fromSaved');
  return (
    <View>
      <FormHeader
        title={label}
        action={
          <LinkButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${label}`}
            icon={isSaved ? 'pencil-outline' : 'bookmark-outline'}
            onPress={
              isSaved
                ? () => onChange(environment.statesById.get(source.stateId)?.input ?? BLANK_DRAFT)
                : openPicker
            }
          />
        }
      />
      {isSaved ? (
        <PickedState stateId={source.stateId} onPress={openPicker} environment={environment} />
      ) : (
        <EnteredState label={label} draft={source} onChange={onChange} environment={environment} />
      )}
    </View>
  );
}

export function StateSourceCard(props: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <StateSourceField {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  body: { gap: 6, marginTop: -SPACING.xs },
  summary: { paddingHorizontal: 2 },
  picked: { borderRadius: RADIUS.field },
});
