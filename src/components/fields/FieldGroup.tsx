import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldSpec } from '../../constants/fields';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { describeFieldError } from '../../lib/i18n/errorMessages';
import type { FieldValue } from '../../lib/units/draft';
import { Message } from '../controls/Message';
import { NumberField, type NumberFieldProps } from './NumberField';

export type Field = Pick<NumberFieldProps, 'label' | 'onChange' | 'onSubmit' | 'placeholder'> & {
  spec: FieldSpec;
  /** Null is a blank optional field. */
  value: FieldValue | null;
};

type Props = {
  fields: Field[];
  groupLabel?: string;
  /** Takes the position after the last field. */
  accessory?: ReactNode;
};

/** Number fields, two to a row, with their errors below. */
export function FieldGroup({ fields, groupLabel, accessory }: Props): ReactElement {
  const formatter = useFormatter();
  const checkedFields = fields.map(({ spec, value, ...field }) => ({
    field,
    spec,
    value: value ?? '',
    error: describeFieldError(value ?? '', spec, formatter),
  }));
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {checkedFields.map(({ field, spec, value, error }) => (
          <NumberField
            key={field.label}
            {...field}
            value={value}
            quantity={spec.quantity}
            groupLabel={groupLabel}
            allowsNegative={spec.minimum < 0}
            hasError={error !== null}
          />
        ))}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {checkedFields.map(
        ({ field, error }) =>
          error && <Message key={field.label} text={`${field.label}: ${error}`} isError />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  accessory: { flexGrow: 1, flexBasis: '40%', minWidth: 150, justifyContent: 'center' },
});
