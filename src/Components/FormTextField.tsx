import type { ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text, TextInput, type TextInputProps } from "react-native-paper";
import { CARD_RADIUS, useAppTheme } from "./theme";

type InputProps = Omit<TextInputProps, "label" | "value" | "error" | "onChangeText" | "onBlur" | "style" | "ref">;

interface FormTextFieldProps<Values extends FieldValues, ParsedValues> extends InputProps {
  control: Control<Values, unknown, ParsedValues>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Places the field in its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A text field of a react-hook-form form, with its label and its error. It is filled, so it suits any surface. */
export function FormTextField<Values extends FieldValues, ParsedValues = Values>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: FormTextFieldProps<Values, ParsedValues>): ReactElement {
  const { colors } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message = error?.message ?? hint;
  return (
    <View style={style}>
      <TextInput
        style={styles.input}
        {...inputProps}
        ref={ref}
        label={label}
        accessibilityLabel={label}
        accessibilityHint={message}
        value={value}
        error={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {message && (
        <Text
          variant="bodySmall"
          aria-live={error ? "polite" : "off"}
          style={[styles.message, { color: error ? colors.error : colors.onSurfaceVariant }]}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  message: { paddingHorizontal: 16, paddingTop: 4 },
});
