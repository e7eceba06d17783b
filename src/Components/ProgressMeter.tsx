import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { SecondaryText } from "./Typography";

/** A bar with its caption. Without `fraction`, the bar shows activity only. */
export function ProgressMeter({ fraction, caption }: { fraction: number | null; caption: string }): ReactElement {
  return (
    <>
      <View style={styles.track}>
        <ProgressBar indeterminate={fraction === null} progress={fraction ?? 0} style={styles.track} />
      </View>
      <SecondaryText>{caption}</SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
