import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET, TYPOGRAPHY } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';

/** A list with more records than this gets a search field. */
export const SEARCH_THRESHOLD = 8;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const colors = useColors();
  const { translate } = useFormatter();
  return (
    <Searchbar
      value={query}
      onChangeText={onChange}
      placeholder={translate('saved.search')}
      accessibilityLabel={translate('saved.search')}
      searchAccessibilityLabel={translate('saved.search')}
      clearAccessibilityLabel={translate('saved.clearSearch')}
      autoCorrect={false}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.field, borderWidth: 1 },
  input: { minHeight: TOUCH_TARGET, fontSize: TYPOGRAPHY.body.fontSize },
});
