import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { AppDialog } from "./AppDialog";
import { SecondaryText } from "./Typography";

/** While `isEnabled`, asks before the user leaves the screen and loses what they entered. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) return null;
  const keepEditing = (): void => setLeaveAction(null);
  return (
    <AppDialog
      title="Discard your changes?"
      actions={[{ label: "Keep editing", onPress: keepEditing }]}
      primaryAction={{ label: "Discard", isDestructive: true, onPress: () => navigation.dispatch(leaveAction) }}
      onDismiss={keepEditing}
    >
      <SecondaryText variant="bodyLarge">What you entered hasn&apos;t been saved.</SecondaryText>
    </AppDialog>
  );
}
