import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

type ConfirmSheetProps = {
  visible: boolean;
  title: string;
  message?: string;
  /** More about what will change, below the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {children}
      {error !== undefined && <Notice tone="danger" message={error} />}
      <View style={styles.choices}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: Space.sm },
});
