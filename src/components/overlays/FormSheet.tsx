import type { ReactElement, ReactNode } from 'react';
import { useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { Button } from '../controls/Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  isEdited: boolean;
  isValid: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** A sheet with a Save button. It asks before it discards what was typed. */
export function FormSheet({ title, isEdited, isValid, onSave, children }: Props): ReactElement {
  const { translate } = useFormatter();
  const overlay = useOverlay();

  function confirmDiscard(): void {
    overlay.open(
      <ConfirmDialog
        title={translate('common.discardTitle')}
        message={translate('common.discardMessage')}
        actions={[
          { label: translate('common.discard'), variant: 'destructive', onPress: overlay.close },
        ]}
      />,
    );
  }

  return (
    <Sheet
      title={title}
      onDismiss={isEdited ? confirmDiscard : overlay.close}
      footer={<Button label={translate('common.save')} isDisabled={!isValid} onPress={onSave} />}
    >
      {children}
    </Sheet>
  );
}
