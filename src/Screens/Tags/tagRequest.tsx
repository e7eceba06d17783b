import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ItemStrip } from "../../Components/Operation/ItemList";
import { TagPills } from "../../Components/TagPills";
import { SectionTitle } from "../../Components/Typography";
import type { TagChanges } from "../../Model/Edits/editTags";
import { formatWatchCount } from "../../Model/formatText";
import { createTagPlanner } from "../../Model/Organize/planTags";
import type { OperationRequest } from "../../State/OperationRequest";

function TagSection({ heading, tags }: { heading: string; tags: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle>{heading}</SectionTitle>
      <TagPills tags={tags} />
    </View>
  );
}

export function createTagRequest(changes: TagChanges, ids: string[]): OperationRequest {
  return {
    planner: createTagPlanner(changes),
    ids,
    confirmation: {
      getTitle: (plan) => `Change the tags of ${formatWatchCount(plan.items.length)}?`,
      emptyTitle: "No watch to update",
      verb: "Update",
      changesInstalledWatches: true,
      Body: ({ plan }) => (
        <>
          <ItemStrip items={plan.items} />
          <TagSection heading="Add" tags={changes.addedTags} />
          <TagSection heading="Remove" tags={changes.removedTags} />
        </>
      ),
    },
  };
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
