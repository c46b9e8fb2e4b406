import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Radius, Size, Space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

type TextFieldProps = Omit<TextInputProps, 'label' | 'error' | 'mode' | 'right' | 'style'> & {
  label: string;
  /** A unit, shown inside the field. */
  suffix?: string;
  hint?: string;
  error?: string;
};

export function TextField({ label, suffix, hint, error, ...input }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        right={suffix !== undefined && <TextInput.Affix text={suffix} />}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.card }}
        {...input}
      />
      {note !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.sm },
  outline: { borderRadius: Radius.card, borderWidth: Size.outline },
});
