import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { z } from "zod";
import { includesTag, TAG_SCHEMA, type TagChanges } from "../../Model/Edits/editTags";
import {
  createNewChoice,
  cycleCoverage,
  listTagChoices,
  NO_TAG_CHANGES,
  setCoverage,
  type TagChoice,
} from "../../Model/Organize/tagChoices";
import { useWorkspace } from "../../State/storeHooks";

const FORM_SCHEMA = z.object({ newTag: TAG_SCHEMA });

interface TagForm {
  control: Control<z.infer<typeof FORM_SCHEMA>>;
  choices: TagChoice[];
  changes: TagChanges;
  /** Whether a chip was changed or the field holds text. */
  isDirty: boolean;
  toggleChoice(choice: TagChoice): void;
  /** Turns the field's text into a chip, or shows why it is not a tag. */
  addTypedTag(): void;
  /** Passes on the changes. Text that is still in the field counts as an added tag. */
  submit(onValid: (changes: TagChanges) => void): void;
}

export function useTagForm(watchIds: string[]): TagForm {
  const { index } = useWorkspace();
  // The chips keep their order while the editor is open, whatever a scan finds meanwhile.
  const [choices, setChoices] = useState(() =>
    listTagChoices(
      index.getFaces(),
      watchIds.flatMap((id) => index.getFace(id) ?? []),
    ),
  );
  const [changes, setChanges] = useState(NO_TAG_CHANGES);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { newTag: "" },
  });
  const hasTypedText = useWatch({ control, name: "newTag" }).trim() !== "";

  function addTag(tag: string): TagChanges {
    const existingChoice = choices.find((choice) => includesTag([choice.tag], tag));
    const choice = existingChoice ?? createNewChoice(tag);
    const newChanges = setCoverage(choice, changes, "all");
    if (!existingChoice) setChoices([choice, ...choices]);
    setChanges(newChanges);
    reset();
    return newChanges;
  }

  return {
    control,
    choices,
    changes,
    isDirty: hasTypedText || changes.addedTags.length + changes.removedTags.length > 0,
    toggleChoice: (choice) => setChanges(cycleCoverage(choice, changes)),
    addTypedTag: () => void handleSubmit(({ newTag }) => addTag(newTag))(),
    submit(onValid) {
      if (!hasTypedText) return onValid(changes);
      void handleSubmit(({ newTag }) => {
        const newChanges = addTag(newTag);
        // A tag that every watch has already is no change. The plan then says so for each watch.
        const isEmpty = newChanges.addedTags.length + newChanges.removedTags.length === 0;
        onValid(isEmpty ? { ...newChanges, addedTags: [newTag] } : newChanges);
      })();
    },
  };
}
