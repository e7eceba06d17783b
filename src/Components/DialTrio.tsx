import type { ReactElement } from "react";
import Svg, { Circle, G, Line } from "react-native-svg";
import { useAppTheme } from "./theme";

const HOUR_ANGLES = Array.from({ length: 12 }, (_, hour) => hour * 30);

interface DialProps {
  x: number;
  scale: number;
  faceColor: string;
  handColor: string;
}

/** A dial of radius 50 that shows 10:09. */
function Dial({ x, scale, faceColor, handColor }: DialProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <G transform={`translate(${x} 54) scale(${scale})`} stroke={handColor} strokeLinecap="round">
      <Circle r={50} fill={faceColor} stroke={palette.page} strokeWidth={5} />
      {HOUR_ANGLES.map((angle) => (
        <Line key={angle} y1={-41} y2={angle % 90 === 0 ? -34 : -39} strokeWidth={2.5} transform={`rotate(${angle})`} />
      ))}
      <Line y2={-21} strokeWidth={5} transform="rotate(-55)" />
      <Line y2={-31} strokeWidth={3.5} transform="rotate(54)" />
      <Line y1={7} y2={-33} strokeWidth={1.2} transform="rotate(200)" />
      <Circle r={2.5} fill={faceColor} strokeWidth={2.5} />
    </G>
  );
}

/** The app's illustration: three watches side by side, as in a watch roll. */
export function DialTrio(): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Svg width={228} height={108} aria-hidden>
      <Dial x={42} scale={0.76} faceColor={palette.noticeContainer} handColor={palette.notice} />
      <Dial x={186} scale={0.76} faceColor={palette.primaryContainer} handColor={palette.primary} />
      <Dial x={114} scale={1} faceColor={palette.primary} handColor={palette.onPrimary} />
    </Svg>
  );
}
