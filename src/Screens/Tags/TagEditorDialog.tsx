import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { FormTextField } from "../../Components/FormTextField";
import { MIN_TOUCH_SIZE } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { usePagedItems } from "../../Components/usePagedItems";
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, type TagChanges } from "../../Model/Edits/editTags";
import { formatWatchCount } from "../../Model/formatText";
import { getCoverage } from "../../Model/Organize/tagChoices";
import { useOperation, useOverlay } from "../../State/storeHooks";
import { TagChip } from "./TagChip";
import { createTagRequest } from "./tagRequest";
import { useTagForm } from "./useTagForm";

const CHIP_PAGE_SIZE = 40;

export function TagEditorDialog({ watchIds }: { watchIds: string[] }): ReactElement | null {
  const { control, choices, changes, isDirty, toggleChoice, addTypedTag, submit } = useTagForm(watchIds);
  const hideDialog = useOverlay((state) => state.hideDialog);
  const startOperation = useOperation((state) => state.start);
  const isOperationIdle = useOperation((state) => state.phase.name === "idle");
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const { shownItems, moreButton } = usePagedItems(choices, CHIP_PAGE_SIZE, CHIP_PAGE_SIZE);

  // The editor stays mounted behind the Confirm dialog, so that Cancel there returns to it with nothing lost.
  if (!isOperationIdle) return null;
  if (isAskingToDiscard) {
    const keepEditing = (): void => setIsAskingToDiscard(false);
    return (
      <AppDialog
        title="Discard your tag changes?"
        actions={[{ label: "Keep editing", onPress: keepEditing }]}
        primaryAction={{ label: "Discard", onPress: hideDialog, isDestructive: true }}
        onDismiss={keepEditing}
      >
        <SecondaryText variant="bodyLarge">They haven&apos;t been applied to any watch yet.</SecondaryText>
      </AppDialog>
    );
  }

  function applyChanges(tagChanges: TagChanges): void {
    Keyboard.dismiss();
    startOperation({ ...createTagRequest(tagChanges, watchIds), onFinished: hideDialog });
  }
  const close = isDirty ? () => setIsAskingToDiscard(true) : hideDialog;
  return (
    <AppDialog
      title={`Tags for ${formatWatchCount(watchIds.length)}`}
      actions={[{ label: "Cancel", onPress: close }]}
      primaryAction={{ label: "Apply", onPress: () => submit(applyChanges), isDisabled: !isDirty }}
      onDismiss={close}
    >
      <FormTextField
        control={control}
        name="newTag"
        label="New tag"
        hint={`Up to ${MAX_TAG_LENGTH} characters, and ${MAX_TAG_COUNT} tags per watch`}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedTag}
        right={
          <TextInput.Icon icon="plus" accessibilityLabel="Add tag" style={styles.addButton} onPress={addTypedTag} />
        }
      />
      {choices.length > 0 && (
        <View style={styles.chips}>
          {shownItems.map((choice) => (
            <TagChip
              key={choice.tag}
              choice={choice}
              coverage={getCoverage(choice, changes)}
              selectedCount={watchIds.length}
              onPress={() => toggleChoice(choice)}
            />
          ))}
          {moreButton}
        </View>
      )}
      <SecondaryText>
        {choices.length > 0 ? "Tap a tag to add or remove it." : "You have no tags yet. Type your first one above."}{" "}
        Tags go into the title, so the host app&apos;s search finds them.
      </SecondaryText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  addButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -6 },
});
