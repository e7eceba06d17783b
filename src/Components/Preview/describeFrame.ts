import type { PreviewIssue } from "../../Model/Preview/DrawList";
import type { FrameReport } from "../../Rendering/FaceRenderer";

const CAUSES: Record<PreviewIssue, string> = {
  protected: "it is protected",
  script: "its script can't run here",
  expression: "one of its formulas can't be worked out here",
  liveData: "it shows data that only your watch has",
  unsupported: "it uses an effect that can't be drawn here",
  image: "one of its images is missing or too large",
  font: "one of its fonts is missing",
};

/** What to tell the user about a frame, or null if it is exact. */
export function describeFrame({ source, issues: [issue] }: FrameReport): string | null {
  if (!issue) return null;
  if (source === "none") return `No preview: ${CAUSES[issue]}.`;
  return `Approximate: ${CAUSES[issue]}${source === "stored" ? ", so this is its saved picture" : ""}.`;
}
