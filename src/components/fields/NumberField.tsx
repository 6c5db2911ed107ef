import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../../constants/theme';
import type { Quantity } from '../../constants/units';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Formatter } from '../../lib/i18n/formatter';
import type { FieldValue } from '../../lib/units/draft';
import { toggleSign } from '../../lib/units/parseNumber';
import { IconButton } from '../controls/IconButton';
import { Text, getMaxFontScale, textStyles, type TextVariant } from '../controls/Text';
import { FieldLabel } from './FieldLabel';

export type NumberFieldProps = {
  label: string;
  quantity: Quantity;
  value: FieldValue;
  onChange: (value: FieldValue) => void;
  /** Called when the user presses return or leaves the field. */
  onSubmit?: () => void;
  /** Makes the label a selector. */
  onPressLabel?: () => void;
  /** Distinguishes fields with the same label for a screen reader. */
  groupLabel?: string;
  placeholder?: string;
  allowsNegative?: boolean;
  hasError?: boolean;
  isLarge?: boolean;
};

type TypedText = { text: string; value: FieldValue; quantity: Quantity; formatter: Formatter };

/** The largest type in which `text` and its unit fit. */
function getTextVariant(text: string, isLarge: boolean, isNarrow: boolean): TextVariant {
  const length = text.length + (isNarrow ? 2 : 0);
  if (length > 6) return 'heading';
  if (!isLarge || length === 6) return 'value';
  return length === 5 ? 'title' : 'display';
}

/** Shows and edits an SI value in the user's unit. A value that was not typed keeps its full precision. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const {
    label,
    quantity,
    value,
    onChange,
    onSubmit,
    groupLabel,
    placeholder,
    isLarge = false,
  } = props;
  const colors = useColors();
  const formatter = useFormatter();
  const { isNarrow } = useWindowClass();
  const [isFocused, setIsFocused] = useState(false);
  const [typed, setTyped] = useState<TypedText | null>(null);

  const isTypedCurrent =
    typed?.value === value && typed.quantity === quantity && typed.formatter === formatter;
  const text = isTypedCurrent ? typed.text : formatter.formatField(quantity, value);
  const showsPlaceholder = text === '' && placeholder !== undefined;
  const variant = showsPlaceholder ? 'body' : getTextVariant(text, isLarge, isNarrow);
  const fullLabel = groupLabel ? `${groupLabel}, ${label}` : label;
  const { symbol } = formatter.units[quantity];

  function changeText(newText: string): void {
    const newValue = formatter.parseField(quantity, newText);
    setTyped({ text: newText, value: newValue, quantity, formatter });
    onChange(newValue);
  }

  const restingBorder = isLarge ? colors.outlineVariant : colors.background;
  const focusBorder = isFocused ? colors.primary : restingBorder;
  return (
    <View
      style={[
        styles.field,
        isLarge && styles.largeField,
        {
          backgroundColor: isLarge ? colors.surface : colors.background,
          borderColor: props.hasError ? colors.increase : focusBorder,
        },
      ]}
    >
      <FieldLabel
        label={label}
        fullLabel={fullLabel}
        isLarge={isLarge}
        onPress={props.onPressLabel}
      />
      <View style={styles.valueRow}>
        <View style={styles.entry}>
          {/* An invisible copy of the text puts the unit right after it, while the input fills the row. */}
          <View aria-hidden style={styles.unitRow}>
            <Text variant={variant} numberOfLines={1} style={[textStyles.numeric, styles.copy]}>
              {text || placeholder || ' '}
            </Text>
            <Text variant="detail" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
              {showsPlaceholder ? `(${symbol})` : symbol}
            </Text>
          </View>
          <TextInput
            aria-label={fullLabel}
            accessibilityHint={symbol}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={colors.onSurfaceVariant}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onSubmit?.();
            }}
            onSubmitEditing={onSubmit}
            inputMode="decimal"
            selectTextOnFocus
            autoCorrect={false}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[
              styles.input,
              textStyles.numeric,
              TYPOGRAPHY[variant],
              styles.naturalLineHeight,
              { color: colors.onSurface },
            ]}
          />
        </View>
        {props.allowsNegative && (isLarge || isFocused) && (
          <IconButton
            icon="plus-minus-variant"
            label={`${formatter.translate('field.toggleSign')}: ${fullLabel}`}
            onPress={() => changeText(toggleSign(text))}
            style={styles.sign}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    paddingHorizontal: 10,
  },
  largeField: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -3 },
  entry: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  unitRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  copy: { opacity: 0, flexShrink: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS shifts the text of a single-line input that has a line height.
  naturalLineHeight: { lineHeight: undefined },
  sign: { marginRight: -10 },
});
