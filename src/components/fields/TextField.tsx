import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { Message } from '../controls/Message';
import { Text } from '../controls/Text';

type Props = Pick<
  TextInputProps,
  'autoFocus' | 'multiline' | 'onSubmitEditing' | 'placeholder' | 'selectTextOnFocus'
> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
  error?: string | null;
};

/** Text beyond `maxLength` gets an error instead of being cut, so that a paste loses nothing. */
export function TextField({ label, maxLength, error, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const { translate } = useFormatter();
  const { length } = inputProps.value.trim();
  const message =
    length > maxLength ? translate('field.tooLong', { maximum: maxLength, length }) : error;
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...inputProps}
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(message)}
        outlineColor={colors.outlineVariant}
        outlineStyle={styles.outline}
        style={[
          styles.input,
          !inputProps.multiline && styles.singleLine,
          { backgroundColor: colors.surface },
        ]}
        contentStyle={inputProps.multiline && styles.multiline}
      />
      {message && <Message text={message} isError />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.field },
  input: { fontSize: TYPOGRAPHY.heading.fontSize },
  singleLine: { height: 48 },
  multiline: { minHeight: 72, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
