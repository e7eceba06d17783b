import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Svg, { Circle, G, Path } from "react-native-svg";
import { AppIcon } from "../../Components/AppIcon";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../Components/theme";
import { HAND_STYLES, type HandPaths } from "../../Model/PhotoWatch/handStyles";
import { HAND_COLORS, HAND_STYLE_LABELS, type PhotoWatchDesign } from "../../Model/PhotoWatch/photoWatch";
import { OptionTile } from "../../Components/OptionTile";

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

type StyleName = PhotoWatchDesign["handStyle"];
type ColorName = PhotoWatchDesign["handColor"];

function HandsIcon({ styleName }: { styleName: StyleName }): ReactElement {
  const { palette } = useAppTheme();
  const renderHand = (length: number, rotation: number): ReactElement => {
    const { body, inlay }: HandPaths = HAND_STYLES[styleName](length, 15);
    return (
      <G transform={`rotate(${rotation})`}>
        <Path d={body} fill={palette.text} stroke={palette.text} strokeWidth={2} />
        {inlay && <Path d={inlay} fill={palette.card} />}
      </G>
    );
  };
  return (
    <Svg width={52} height={48} viewBox="-108 -186 234 216">
      {renderHand(145, -38)}
      {renderHand(208, 32)}
      <Circle r={14} fill={palette.text} />
    </Svg>
  );
}

export function HandStylePicker({ value, onChange }: PickerProps<StyleName>): ReactElement {
  return (
    <View role="radiogroup" aria-label="Hand style" style={styles.styleRow}>
      {(Object.keys(HAND_STYLE_LABELS) as StyleName[]).map((name) => (
        <OptionTile
          key={name}
          label={HAND_STYLE_LABELS[name]}
          isSelected={name === value}
          onSelect={() => onChange(name)}
        >
          <HandsIcon styleName={name} />
        </OptionTile>
      ))}
    </View>
  );
}

export function HandColorPicker({ value, onChange }: PickerProps<ColorName>): ReactElement {
  const { palette } = useAppTheme();
  const renderSwatch = (name: ColorName): ReactElement => {
    const { label, color, edge } = HAND_COLORS[name];
    const isSelected = name === value;
    return (
      <TouchableRipple
        key={name}
        borderless
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(name)}
        style={[styles.swatchTarget, { borderColor: isSelected ? palette.primary : "transparent" }]}
      >
        <View style={[styles.swatch, { backgroundColor: color, borderColor: palette.fieldOutline }]}>
          {isSelected && <AppIcon name="check" size={20} color={edge} />}
        </View>
      </TouchableRipple>
    );
  };
  return (
    <View role="radiogroup" aria-label="Hand colour" style={styles.colorRow}>
      {(Object.keys(HAND_COLORS) as ColorName[]).map(renderSwatch)}
    </View>
  );
}

const styles = StyleSheet.create({
  styleRow: { flexDirection: "row", gap: 6 },
  colorRow: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 8, paddingTop: 10 },
  swatchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
  },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: MIN_TOUCH_SIZE / 2, borderWidth: 1 },
});
