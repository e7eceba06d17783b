import type { ReactElement } from "react";
import { Text, type TextProps as PaperTextProps } from "react-native-paper";
import { useAppTheme } from "./theme";

type TextProps = PaperTextProps<never>;

export function SecondaryText({ style, variant = "bodyMedium", ...props }: TextProps): ReactElement {
  const { palette } = useAppTheme();
  return <Text {...props} variant={variant} style={[{ color: palette.secondaryText }, style]} />;
}

export function SectionTitle({ children, style }: Pick<TextProps, "children" | "style">): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Text variant="titleSmall" role="heading" style={[{ color: palette.primary }, style]}>
      {children}
    </Text>
  );
}
