import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A line of explanation under a field or a result. A screen reader announces an error. */
export function Message({
  text,
  isError = false,
}: {
  text: string;
  isError?: boolean;
}): ReactElement {
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);

  const color = isError ? 'increase' : 'onSurfaceVariant';
  return (
    <View style={styles.message}>
      <View style={styles.icon}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          size={16}
          color={color}
        />
      </View>
      <Text variant="detail" color={color} role={isError ? 'alert' : undefined} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1.5 },
  text: { flex: 1 },
});
