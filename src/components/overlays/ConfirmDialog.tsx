import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../controls/Text';

type Props = { title: string; message: string; actions: ButtonProps[]; dismissLabel?: string };

/** Closes before it calls an action's `onPress`. A button that only closes is always offered. */
export function ConfirmDialog({ title, message, actions, dismissLabel }: Props): ReactElement {
  const { translate } = useFormatter();
  const overlay = useOverlay();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  return (
    <Dialog
      visible
      onDismiss={overlay.close}
      style={[
        styles.dialog,
        { width: Math.min(400, width - 2 * SPACING.xl), backgroundColor: colors.surface },
      ]}
    >
      <View style={[styles.content, { maxHeight: height * 0.8 }]}>
        <ScrollView contentContainerStyle={styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
        </ScrollView>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            onPress={() => {
              overlay.close();
              action.onPress();
            }}
          />
        ))}
        <Button
          label={dismissLabel ?? translate('common.cancel')}
          variant="plain"
          onPress={overlay.close}
        />
      </View>
    </Dialog>
  );
}

type DeleteDialogProps = { name: string; consequence?: string; onConfirm: () => void };

export function DeleteDialog({ name, consequence, onConfirm }: DeleteDialogProps): ReactElement {
  const { translate } = useFormatter();
  return (
    <ConfirmDialog
      title={translate('common.deleteTitle', { name })}
      message={[consequence, translate('common.cannotUndo')].filter(Boolean).join('\n\n')}
      actions={[{ label: translate('common.delete'), variant: 'destructive', onPress: onConfirm }]}
    />
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, paddingHorizontal: 20, paddingBottom: SPACING.md },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
