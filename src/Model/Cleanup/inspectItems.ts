import type { ItemLabel, OperationControl, SkippedItem } from "../Operations/OperationPlan";
import { planItems } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";

/**
 * Reads a value for each label, with the progress, cancellation and skips of a plan. It is for tools that must compare
 * many files before they know their items. The values keep the order of `labels`.
 */
export async function inspectItems<Label extends ItemLabel, Value>(
  { host }: Workspace,
  labels: Label[],
  control: OperationControl,
  readValue: (label: Label) => Promise<Value>,
): Promise<{ values: Value[]; skipped: SkippedItem[] }> {
  const valuesById = new Map<string, Value>();
  const { items, skipped } = await planItems(labels, host.concurrency, control, async (label) => {
    valuesById.set(label.id, await readValue(label));
    return { prepareChanges: async () => [] };
  });
  return { values: items.map((item) => valuesById.get(item.id) as Value), skipped };
}
