import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { CARD_RADIUS, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { WIDGET_PRESENTATIONS } from "../../Components/widgetPresentation";
import { useOverlay } from "../../State/storeHooks";
import { OptionTile } from "../../Components/OptionTile";

export type DateWidget = "date" | "dayDate";

const SAMPLE_FORMATS: Record<DateWidget, string> = { date: "D", dayDate: "ddd D" };

/** Today, as the watch will show it. */
function DateWindow({ widget }: { widget: DateWidget }): ReactElement {
  const { palette } = useAppTheme();
  const [today] = useState(() => dayjs());
  return (
    <View style={[styles.window, { backgroundColor: palette.page, borderColor: palette.secondaryText }]}>
      <Text variant="titleMedium" numberOfLines={1}>
        {today.format(SAMPLE_FORMATS[widget]).toUpperCase()}
      </Text>
    </View>
  );
}

export function DateOptionsDialog({ onChoose }: { onChoose(widget: DateWidget): void }): ReactElement {
  const { palette } = useAppTheme();
  const hideDialog = useOverlay((state) => state.hideDialog);
  const [chosenWidget, setChosenWidget] = useState<DateWidget>("date");
  const submitChoice = (): void => {
    hideDialog();
    onChoose(chosenWidget);
  };
  return (
    <AppDialog
      title="Date options"
      actions={[{ label: "Cancel", onPress: hideDialog }]}
      primaryAction={{ label: "Continue", onPress: submitChoice }}
      onDismiss={hideDialog}
    >
      <View role="radiogroup" style={[styles.options, { backgroundColor: palette.page }]}>
        {(["date", "dayDate"] as const).map((widget) => (
          <OptionTile
            key={widget}
            label={WIDGET_PRESENTATIONS[widget].label}
            isSelected={widget === chosenWidget}
            onSelect={() => setChosenWidget(widget)}
          >
            <DateWindow widget={widget} />
          </OptionTile>
        ))}
      </View>
      <SecondaryText>The window goes to 3 o’clock, or to the next spot that is free of text.</SecondaryText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: 4, padding: 4, borderRadius: CARD_RADIUS + 4 },
  window: {
    marginTop: 16,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: 2,
  },
});
