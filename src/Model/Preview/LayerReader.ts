import { getAttribute, type XmlElement } from "../Format/definition";
import type { Anchor, PreviewIssue } from "./DrawList";
import type { FaceEvaluator } from "./FaceEvaluator";

const HEX_COLOR = /^#?([\da-f]{6})$/i;
const ANCHOR_FRACTIONS: Record<string, number> = { l: 0, t: 0, c: 0.5, r: 1, b: 1 };

/** Typed access to the evaluated attributes of one element. A value that makes no sense adds to `issues`. */
export class LayerReader {
  constructor(
    readonly layer: XmlElement,
    private readonly evaluator: FaceEvaluator,
    private readonly issues: Set<PreviewIssue>,
  ) {}

  getRaw(name: string): string {
    return getAttribute(this.layer, name).trim();
  }

  getText(name: string): string {
    return this.evaluator.getText(this.layer, name);
  }

  getNumber(name: string, defaultValue = 0): number {
    if (this.getRaw(name) === "") return defaultValue;
    const value = this.evaluator.getNumber(this.layer, name);
    if (value === null) this.issues.add("expression");
    return value ?? defaultValue;
  }

  /** A percentage as a fraction from 0 to 1. */
  getOpacity(name: string, defaultPercent = 100): number {
    return Math.min(Math.max(this.getNumber(name, defaultPercent) / 100, 0), 1);
  }

  getColor(name: string, defaultColor = "#ffffff"): string {
    const source = this.getRaw(name);
    if (source === "") return defaultColor;
    const digits = (HEX_COLOR.exec(source) ?? HEX_COLOR.exec(String(this.evaluator.evaluate(source)).trim()))?.[1];
    if (!digits) this.issues.add("expression");
    return digits ? `#${digits.toLowerCase()}` : defaultColor;
  }

  /** The attribute's value if it is one of `choices`. The first choice is the default. */
  getChoice<const Choice extends string>(name: string, choices: readonly [Choice, ...Choice[]]): Choice {
    const value = this.getRaw(name);
    const choice = choices.find((candidate) => candidate === value);
    if (choice === undefined && value !== "") this.reportUnsupported();
    return choice ?? choices[0];
  }

  getAnchor(): Anchor {
    const [vertical = "c", horizontal = "c"] = this.getRaw("alignment");
    return { x: ANCHOR_FRACTIONS[horizontal] ?? 0.5, y: ANCHOR_FRACTIONS[vertical] ?? 0.5 };
  }

  reportUnsupported(): void {
    this.issues.add("unsupported");
  }
}
