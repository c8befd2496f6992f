import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, palette, space, textStyles } from '../../lib/theme';
import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, style, ...input }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="small" strong>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        {...input}
        style={[styles.input, input.multiline && styles.tall, error ? styles.wrong : null, style]}
      />
      {error || hint ? (
        <AppText role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends Props {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...rest} />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: palette.edge,
    borderRadius: corner.field,
    backgroundColor: palette.surface,
    color: palette.ink,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: palette.danger },
});
