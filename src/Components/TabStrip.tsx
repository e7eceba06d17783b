import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, useAppTheme } from "./theme";

const NARROW_WIDTH = 380;

interface TabStripProps<Key extends string> {
  tabs: readonly { key: Key; label: string }[];
  currentKey: Key;
  onSelect(key: Key): void;
}

export function TabStrip<Key extends string>({ tabs, currentKey, onSelect }: TabStripProps<Key>): ReactElement {
  const { palette } = useAppTheme();
  // Part of the last tab stays in view, to show that the strip scrolls.
  const paddingHorizontal = useWindowDimensions().width < NARROW_WIDTH ? 8 : 11;
  const scrollView = useRef<ScrollView>(null);
  const isInSecondHalf = tabs.findIndex((tab) => tab.key === currentKey) >= (tabs.length - 1) / 2;
  useEffect(() => {
    if (isInSecondHalf) scrollView.current?.scrollToEnd();
    else scrollView.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <View role="tablist" style={[styles.strip, { borderColor: palette.divider }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label }) => {
          const isCurrent = key === currentKey;
          const currentStyle = { color: palette.primary, fontFamily: FONT_FAMILIES.medium };
          return (
            <TouchableRipple
              key={key}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onSelect(key)}
              style={[styles.tab, { paddingHorizontal, borderColor: isCurrent ? palette.primary : "transparent" }]}
            >
              <Text style={[styles.label, isCurrent ? currentStyle : { color: palette.secondaryText }]}>{label}</Text>
            </TouchableRipple>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  tabs: { paddingHorizontal: 4 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingTop: 3,
    borderBottomWidth: 3,
  },
  label: { fontSize: 14 },
});
