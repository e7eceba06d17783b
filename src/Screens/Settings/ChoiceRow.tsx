import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { AppIcon, type IconName } from "../../Components/AppIcon";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../Components/theme";
import { SettingsRow } from "../../Components/SettingsRow";

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows the current choice and opens a dialog of all choices. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactElement {
  const { icon, title, labels, value, onChange } = props;
  const { palette } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const renderChoice = (choice: Value): ReactElement => (
    <TouchableRipple
      key={choice}
      role="radio"
      aria-label={labels[choice]}
      aria-checked={choice === value}
      onPress={() => {
        closeDialog();
        onChange(choice);
      }}
    >
      <View style={styles.choice}>
        {choice === value ? (
          <AppIcon name="radiobox-marked" color={palette.primary} />
        ) : (
          <AppIcon name="radiobox-blank" />
        )}
        <Text variant="bodyLarge">{labels[choice]}</Text>
      </View>
    </TouchableRipple>
  );
  return (
    <>
      <SettingsRow icon={icon} title={title} description={labels[value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AppDialog title={title} actions={[{ label: "Cancel", onPress: closeDialog }]} onDismiss={closeDialog}>
          <View role="radiogroup">{(Object.keys(labels) as Value[]).map(renderChoice)}</View>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", alignItems: "center", gap: 16, minHeight: MIN_TOUCH_SIZE + 4 },
});
