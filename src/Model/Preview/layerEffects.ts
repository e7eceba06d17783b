/** A layer's shader, shadow and outline. A shader's parameters are the attributes u_1 to u_5. */
import type { DrawItem, Mask, Outline, Shadow } from "./DrawList";
import type { LayerReader } from "./LayerReader";
import { placeOnCircle } from "./shapePaths";

const MAX_OUTLINE_WIDTH = 32;
const SHADER_NAMES = [
  "None",
  "GradientLinear",
  "GradientRadial",
  "HSV",
  "Segment",
  "SegmentBetween",
  "ProgressBetween",
] as const;

function readMaskOpacities(reader: LayerReader, insideName: string, outsideName: string) {
  return { insideOpacity: reader.getOpacity(insideName), outsideOpacity: reader.getOpacity(outsideName, 0) };
}

export function readShader(reader: LayerReader): Pick<DrawItem, "shader" | "mask"> {
  const readColors = (): [string, string] => [reader.getColor("u_1"), reader.getColor("u_2")];
  const readFraction = (name: string) => reader.getNumber(name) / 100;
  const createSector = (startAngle: number, endAngle: number) => ({ kind: "sector", startAngle, endAngle }) as const;
  switch (reader.getChoice("shader", SHADER_NAMES)) {
    case "None":
      return {};
    case "GradientLinear": {
      const angle = reader.getNumber("u_3");
      return { shader: { kind: "linearGradient", colors: readColors(), angle, scale: readFraction("u_4") } };
    }
    case "GradientRadial":
      return { shader: { kind: "radialGradient", colors: readColors(), scale: readFraction("u_3") } };
    case "HSV":
      return {
        shader: { kind: "hsv", hue: readFraction("u_1"), saturation: readFraction("u_2"), value: readFraction("u_3") },
      };
    case "Segment":
      return { mask: { ...createSector(0, reader.getNumber("u_1")), ...readMaskOpacities(reader, "u_2", "u_3") } };
    case "SegmentBetween": {
      const sector = createSector(reader.getNumber("u_1"), reader.getNumber("u_2"));
      return { mask: { ...sector, ...readMaskOpacities(reader, "u_3", "u_4") } };
    }
    case "ProgressBetween": {
      const band = { start: readFraction("u_1"), end: readFraction("u_2"), angle: reader.getNumber("u_3") };
      const mask: Mask = { kind: "band", ...band, ...readMaskOpacities(reader, "u_4", "u_5") };
      return { mask };
    }
  }
}

export function readShadow(reader: LayerReader): Shadow | undefined {
  if (reader.getChoice("shadow", ["None", "Drop"]) === "None") return undefined;
  const { x, y } = placeOnCircle(reader.getNumber("w_distance"), reader.getNumber("w_angle"));
  return {
    color: reader.getColor("w_color", "#000000"),
    opacity: reader.getOpacity("w_opacity"),
    offsetX: x,
    offsetY: y,
  };
}

export function readOutline(reader: LayerReader): Outline | undefined {
  const style = reader.getChoice("outline", ["None", "Outline", "Glow"]);
  if (style === "None") return undefined;
  return {
    color: reader.getColor("o_color", "#000000"),
    opacity: reader.getOpacity("o_opacity"),
    width: Math.min(Math.abs(reader.getNumber("o_size")), MAX_OUTLINE_WIDTH),
    isGlow: style === "Glow",
  };
}
