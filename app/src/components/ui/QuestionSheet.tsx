import type { ReactElement, ReactNode } from 'react';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings, useStrings } from '@/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { strings } from './strings';
import { Text } from './Text';

interface QuestionSheetProps {
  visible: boolean;
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Holds back the confirming button, as until a word is typed. */
  disabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
  testID?: string;
}

export function QuestionSheet({
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  onConfirm,
  onCancel,
  children,
  ...sheet
}: QuestionSheetProps): ReactElement {
  const common = useStrings(commonStrings);
  const answers = (
    <>
      <Button
        testID="sheet-confirm"
        kind={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        busy={busy}
        disabled={disabled || !sheet.visible}
        onPress={onConfirm}
      />
      <Button testID="sheet-cancel" kind="quiet" label={cancelLabel ?? common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Sheet {...sheet} onClose={onCancel} footer={answers}>
      {!!text && <Text color="soft">{text}</Text>}
      {children}
    </Sheet>
  );
}

export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const t = useStrings(strings);
  return (
    <QuestionSheet
      danger
      visible={guard.asking}
      title={t.discardTitle}
      text={t.discardText}
      confirmLabel={t.discard}
      cancelLabel={t.keepEditing}
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}
