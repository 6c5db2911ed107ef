import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: useColors().primaryContainer,
        },
      ]}
    >
      <Icon name={name} size={size * 0.55} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
